export type { ApiProblem } from '@/services';
export * from './api';
export * from './device/deviceSlice';
export * from './preferences/preferencesSlice';
export * from './scores/historyApi';
export * from './scores/resources';
export type { WatchedDocument } from './scores/scoresSlice';
export * from './scores/watching';
export * from './store';
