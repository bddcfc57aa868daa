export { default as AtBatPitches } from './AtBatPitches';
export { default as ChartBackdrop } from './ChartBackdrop';
export { CANVAS, chartPoint } from './chartGeometry';
export { default as MarkerFace, OUTLINES, SVG_FONT } from './MarkerFace';
export { shapeOf, toneOf, type MarkerShape, type MarkerTone } from './pitchLook';
