const shared = { moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' }, modulePathIgnorePatterns: ['<rootDir>/dist'] };

module.exports = {
    testTimeout: 30_000,
    projects: [
        {
            ...shared,
            displayName: 'node',
            testEnvironment: 'node',
            testMatch: ['<rootDir>/{src/domain,server,feeds,cli}/**/__tests__/**/*.test.ts'],
        },
    ],
};
