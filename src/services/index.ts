export { isGone, type ApiProblem } from './apiProblem';
export * from './crashReports';
export * from './device';
export * from './http';
export * from './live/documentWatcher';
export * from './live/transport';
export { LocalPush } from './push/localPush';
export { notifier } from './push/notifier';
export type * from './push/types';
