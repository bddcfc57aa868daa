export type { ApiProblem } from './apiProblem';
export * from './crashReports';
export * from './device';
export * from './http';
export * from './live/documentWatcher';
export * from './live/transport';
