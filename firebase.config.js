/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const present = (file) => (existsSync(join(__dirname, file)) ? file : undefined);

const androidFile = present('./google-services.json');
const iosFile = present('./GoogleService-Info.plist');

// Firebase's plugins and native code fail without its files, so a build that has none leaves Firebase out.
module.exports = { androidFile, iosFile, hasFirebase: Boolean(androidFile || iosFile) };
