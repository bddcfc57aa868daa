export { gamesBehind, gamesIn, outcomesOf, recordsByOpponent, withOutcome, type Result } from './clubSeason';
export * from './postseason';
export type { Fixture, Season } from './season';
export { climaxPlaces } from './seasonRules';
export * from './standings';
