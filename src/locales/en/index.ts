export { default as boxScore } from './boxScore';
export { default as common } from './common';
export { default as data } from './data';
export { default as figures } from './figures';
export { default as pitches } from './pitches';
export { default as players } from './players';
export { default as plays } from './plays';
