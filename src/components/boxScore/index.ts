export { default as BoxScoreTab } from './BoxScoreTab';
export { default as HomeRuns } from './HomeRuns';
