export { default as LeadersScreen } from './LeadersScreen';
