/**
 * The version of all that is worked out from a game's record: documents, listings, history, ETags and the app's saved copies.
 * A server rebuilds a database that has a lower one. `npm run fingerprint` raises it when that output has changed.
 */
export const DERIVED_VERSION = 2;
