export * from './chunks';
export type * from './tables';
