export { runsIn } from './advances';
export { awaitsResult } from './appearances';
export { ImpossiblePlay, type RefusalCode } from './checks';
export { withJudgments } from './judgments';
export { scoreGame, scoreStoredGame } from './scoreGame';
export { Scorer } from './scorer';
export { batterOf, defense, hasLineups, namedRunners, offense, runnersOn, slotHeldBy } from './state';
export type { GameState, Run, Runner, TeamState } from './state';
export { profilesOf } from './players';
