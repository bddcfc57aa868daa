export { default as AccountScreen } from './AccountScreen';
export { default as SendButton } from './SendButton';
export { default as SignInButton } from './SignInButton';
