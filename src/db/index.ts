export * from './account';
export * from './bookmarks';
export * from './feedbackDraft';
export * from './savedCopies';
export * from './settings';
