export { default as MvpScreen } from './MvpScreen';
