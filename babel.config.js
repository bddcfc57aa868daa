/* global __dirname */
const { join } = require('node:path');

// A module then runs when it is first used, even from behind a barrel, so the list doesn't wait for other screens' code.
const ON_FIRST_USE = { lazyImports: () => true };

const isInApp = (file = '') =>
    !file.includes('__tests__') && ['app/', 'src/'].some((folder) => file.startsWith(join(__dirname, folder)));

module.exports = {
    // On a phone, libraries keep the order of loading that their native halves expect.
    presets: [['babel-preset-expo', { web: ON_FIRST_USE }]],
    overrides: [{ test: isInApp, presets: [['babel-preset-expo', ON_FIRST_USE]] }],
    env: { production: { plugins: ['react-native-paper/babel'] } },
};
