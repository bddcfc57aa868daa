export { default as VideoScreen } from './VideoScreen';
