export { useOpenPlayer } from './openPlayer';
export { default as OutcomeCell } from './OutcomeCell';
export { default as PitcherDay } from './PitcherDay';
export { gameLineOf, positionsOf, appearancesOf } from './playerFacts';
export { default as PlayerName } from './PlayerName';
export { default as PlayerSheetHost } from './PlayerSheetHost';
export { default as SeasonBrief } from './SeasonBrief';
