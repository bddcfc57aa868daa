export { default as FavoriteScreen } from './FavoriteScreen';
export { default as MenuScreen } from './MenuScreen';
