export { ImpossiblePlay } from './checks';
export { runsIn } from './runners';
export { scoreGame } from './scoreGame';
export { Scorer } from './scorer';
export { batterOf, defense, namedRunners, offense } from './state';
export type { GameState, Runner, TeamState } from './state';
