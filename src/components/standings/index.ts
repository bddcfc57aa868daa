export { openStandings } from './openStandings';
export { raceNewsOf, recordText, type RaceNews } from './raceText';
export { default as StandingsScreen } from './StandingsScreen';
export { default as StandingsTable } from './StandingsTable';
