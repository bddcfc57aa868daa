export { batteryOf } from './battery';
export { default as LineupsTab } from './LineupsTab';
export { default as TeamLists } from './TeamLists';
