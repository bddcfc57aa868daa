export { default as AlertHost } from './AlertHost';
