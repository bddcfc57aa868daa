// Kept out of `@/domain`, so that a fan's first download holds none of it.
export * from './competitions';
export * from './dueChanges';
export * from './entries';
export * from './knockOn';
export * from './knownAs';
export * from './lineupCards';
export * from './ownJudgments';
export * from './pitchersOfRecord';
export * from './randomId';
export * from './runsOnly';
export * from './usualMoves';
