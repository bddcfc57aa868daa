export * from './follower';
export * from './testServer';
