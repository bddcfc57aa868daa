export { default as DelayControl } from './DelayControl';
export { default as GameNotices } from './GameNotices';
export { default as GameView } from './GameView';
export { progressText } from './progressText';
export { default as Scoreboard } from './Scoreboard';
