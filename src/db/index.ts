export * from './feedbackDraft';
export * from './savedCopies';
export * from './settings';
