/* global __dirname */
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const present = (file) => (existsSync(join(__dirname, file)) ? file : undefined);

// Firebase's plugins and native code fail without its file, so a platform that has none leaves Firebase out.
module.exports = { firebaseFiles: { android: present('./google-services.json'), ios: present('./GoogleService-Info.plist') } };
