export * from './scorebook';
export { withoutJudgments } from './withoutJudgments';
