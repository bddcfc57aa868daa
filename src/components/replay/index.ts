export { default as ReplayView } from './ReplayView';
