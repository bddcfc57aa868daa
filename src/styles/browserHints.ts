import { Platform, type ViewStyle } from 'react-native';

// A phone needs none of these: it lays out only what has changed, and draws only what is on screen.
export const onWeb = (style: object): ViewStyle | undefined => Platform.select({ web: style });

/** Keeps the browser from anchoring the scroll position to this view when the page grows. */
export const NO_ANCHOR = onWeb({ overflowAnchor: 'none' });

/** A flex column measures all its children again when one changes, and a plain stack only that one. */
export const PLAIN_STACK = onWeb({ display: 'block' });

/** Nothing in this view reaches outside it, so it is neither laid out nor painted again when it only moves. */
export const SELF_CONTAINED = onWeb({ contain: 'content' });

/** Lets the browser skip laying out and painting this view while it is far off screen. */
export const restingOffScreen = (likelyHeight: number): ViewStyle | undefined =>
    onWeb({ contentVisibility: 'auto', containIntrinsicHeight: `auto ${likelyHeight}px` });
