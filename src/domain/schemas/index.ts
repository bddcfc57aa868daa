export * from './alert.schema';
export * from './basics.schema';
export * from './document.schema';
export * from './event.schema';
export * from './feed.schema';
export * from './feedback.schema';
export * from './history.schema';
export * from './play.schema';
