export * from './bearerToken';
export * from './errors';
export * from './jsonBody';
export * from './validation';
