export { readFeedKey } from './config/feedKey';
export { readSettings, type Settings } from './config/settings';
export { backUp } from './db/backUp';
export { startServer, type RunningServer, type ServerOptions } from './server';
