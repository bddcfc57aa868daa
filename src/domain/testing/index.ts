export * from './scorebook';
export { withoutJudgments } from '../scoring/ownJudgments';
