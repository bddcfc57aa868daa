export * from './savedCopies';
export * from './settings';
