export { default as LiveTab } from './LiveTab';
export type { LogJump } from './PitchByPitch';
export { default as StatText } from './StatText';
