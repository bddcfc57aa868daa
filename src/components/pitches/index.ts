export { default as PitchSequence } from './PitchSequence';
