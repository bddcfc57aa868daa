export { default as BoxScoreTab } from './BoxScoreTab';
