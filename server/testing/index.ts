export * from './follower';
export * from './testServer';
export * from './fireAlert';
