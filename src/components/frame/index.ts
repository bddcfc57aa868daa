export { default as AppFrame } from './AppFrame';
export { default as NotFoundScreen } from './NotFoundScreen';
