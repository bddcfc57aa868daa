export * from './account';
export * from './feedbackDraft';
export * from './savedCopies';
export * from './settings';
