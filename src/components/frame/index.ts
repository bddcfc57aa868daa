export { default as AppProviders } from './AppProviders';
export { default as GestureRoot } from './GestureRoot';
export { default as NotFoundScreen } from './NotFoundScreen';
export { default as Screens } from './Screens';
