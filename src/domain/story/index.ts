export * from './absence';
export * from './bestPlayers';
export * from './countMix';
export * from './plays';
