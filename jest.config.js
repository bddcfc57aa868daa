const shared = { moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' }, modulePathIgnorePatterns: ['<rootDir>/dist'] };

// These ship as ES modules or as source.
const UNTRANSPILED = [
    '(jest-)?react-native',
    '@react-native',
    '@?expo',
    'standard-navigation',
    '@gluestack-ui',
    '@reduxjs',
    'immer',
    'react-redux',
];

const phone = (platform, testMatch) => ({
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    setupFiles: ['<rootDir>/jest.setup.js'],
    moduleNameMapper: { ...shared.moduleNameMapper, '^axios$': '<rootDir>/node_modules/axios/dist/browser/axios.cjs' },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

const SCREEN_TESTS = '<rootDir>/src/**/__tests__/*.test.tsx';

module.exports = {
    // The first screen test of a run compiles React Native, which takes a busy machine over a minute.
    testTimeout: 300_000,
    maxWorkers: 3,
    projects: [
        {
            ...shared,
            displayName: 'node',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/{src/domain,src/components,server,feeds,cli,scripts}/**/__tests__/**/*.test.ts'],
            transform: { '\\.ts$': '<rootDir>/jest.transform.js' },
            // In jest's sandbox each use of a global is a slow look-up, unless it is named here.
            sandboxInjectedGlobals: ['Array', 'Boolean', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Set', 'String'],
        },
        phone('ios', [SCREEN_TESTS, '<rootDir>/src/{db,hooks,locales,services,state,styles}/**/__tests__/*.test.ts']),
        phone('android', [SCREEN_TESTS]),
    ],
};
