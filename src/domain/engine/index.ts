export { ImpossiblePlay } from './checks';
export { scoreGame } from './scoreGame';
export { Scorer } from './scorer';
export { batterOf, defense, namedRunners, offense } from './state';
export type { GameState, Runner, Stint, TeamState } from './state';
