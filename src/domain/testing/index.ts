export * from './scorebook';
