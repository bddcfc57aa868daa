export * from './browserHints';
export * from './contrast';
export * from './shapes';
export * from './textWidth';
export * from './theme';
