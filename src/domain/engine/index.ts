export { ImpossiblePlay } from './checks';
export { runsIn } from './runners';
export { scoreGame, scoreStoredGame } from './scoreGame';
export { Scorer } from './scorer';
export { batterOf, defense, namedRunners, offense, slotHeldBy } from './state';
export type { GameState, Runner } from './state';
export { profilesOf } from './players';
