// Schemas are exported as types only: the app must not bundle zod. Import them from `@/domain/schemas`.
export type * from './schemas';
export * from './clubs';
export * from './counts';
export * from './engine';
export * from './figures';
export * from './games';
export { castOf, historyKeyOf, type CastMember } from './history/cast';
export { STAT_ROLES } from './history/contributions';
export { groupBy } from './history/groupBy';
export { statLinesOf } from './history/statLines';
export * from './japanTime';
export * from './listOrder';
export * from './liveMessages';
export * from './outing';
export * from './records';
export { battingCountsOf, isComplete, isHit, RESULT_RULES } from './results';
export * from './ruleSets';
export * from './vocabulary';
