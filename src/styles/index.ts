export * from './browserHints';
export * from './contrast';
export * from './shapes';
export * from './theme';
