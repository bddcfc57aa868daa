export { default as ScorerRoute } from './ScorerRoute';
