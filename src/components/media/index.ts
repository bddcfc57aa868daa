export { default as MediaTab } from './MediaTab';
export { titleOf } from './videoFacts';
