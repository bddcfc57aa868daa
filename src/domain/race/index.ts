export { gamesBehind, gamesIn, outcomesOf, recordsByOpponent, withOutcome, type Result } from './clubSeason';
export * from './postseason';
export { climaxPlaces } from './seasonRules';
export * from './standings';
