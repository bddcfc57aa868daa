export * from './browserHints';
export * from './contrast';
export * from './theme';
