export type { Settings } from './config/settings';
export { startServer, type RunningServer } from './server';
