// Kept out of `@/state`, so that a fan's first download holds none of it.
export { desk, savedTeamsOf, type DeskState } from './desk';
export { isAllSent, isShutOut, unsentOf, type OutboxState } from './outbox';
export * from './scorerApi';
