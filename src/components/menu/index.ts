export { default as FavoriteScreen } from './FavoriteScreen';
export { default as MenuPage } from './MenuPage';
export { default as MenuScreen } from './MenuScreen';
export { default as NotificationsScreen } from './NotificationsScreen';
