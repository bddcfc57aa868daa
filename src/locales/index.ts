export { basesText } from './basesText';
export { dates } from './dates';
export { i18n, language, t, wantedLanguage } from './i18n';
export { inningsText } from './inningsText';
export { names } from './names';
export { positionsText } from './positionsText';
export { scoreText } from './scoreText';
export { battedBallText, pitchTrackingTexts, weatherText } from './trackingText';
