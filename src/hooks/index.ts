export * from './useDates';
export * from './useIsTablet';
export * from './useNames';
export * from './useReducedMotion';
