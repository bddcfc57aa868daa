export { default as GameListScreen } from './GameListScreen';
