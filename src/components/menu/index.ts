export { default as FavoriteScreen } from './FavoriteScreen';
export { default as MenuPage } from './MenuPage';
export { default as MenuRow } from './MenuRow';
export { default as MenuScreen } from './MenuScreen';
export { default as MenuSection } from './MenuSection';
export { default as NotificationsScreen } from './NotificationsScreen';
export { default as SwitchRow } from './SwitchRow';
