export { default as common } from './common';
export { default as pitches } from './pitches';
export { default as plays } from './plays';
