const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');

const TESTS = ['**/__tests__/**', 'e2e/**'];
const APP_LAYERS = ['components', 'hooks', 'state', 'services', 'db', 'styles', 'locales'].map((name) => `src/${name}`);
const OURS = ['app', ...APP_LAYERS, 'server', 'feeds', 'cli', 'bench', 'e2e'];

// What each folder may import besides itself and `src/domain`.
const MAY_IMPORT = {
    'src/domain': [],
    'src/styles': [],
    'src/locales': [],
    'src/db': [],
    'src/services': [],
    'src/state': ['src/services', 'src/db'],
    'src/hooks': ['src/state', 'src/services', 'src/db', 'src/styles', 'src/locales'],
    'src/components': ['src/hooks', 'src/state', 'src/styles', 'src/locales'],
    app: APP_LAYERS,
    server: [],
    feeds: [],
    cli: ['server', 'feeds'],
};

// A folder of the server may import only from those on an earlier line.
const SERVER_LAYERS = [
    ['config', 'db'],
    ['http'],
    ['auth', 'games', 'live'],
    ['feed', 'stats'],
    ['alerts', 'feedback', 'health', 'previews', 'scorers', 'standings', 'videos', 'votes'],
];
const SERVER_ASSEMBLY = ['app.ts', 'features.ts', 'index.ts', 'server.ts', 'testing'];
const SERVER_ZONES = SERVER_LAYERS.flatMap((layer, index) => {
    const notBelow = [...SERVER_LAYERS.slice(index).flat(), ...SERVER_ASSEMBLY];
    return layer.map((folder) => ({
        target: `server/${folder}`,
        from: notBelow.filter((other) => other !== folder).map((other) => `server/${other}`),
    }));
});

function importsOnly(mayImport) {
    const zones = Object.entries(mayImport).map(([folder, allowed]) => ({
        target: folder,
        from: OURS.filter((other) => other !== folder && !allowed.includes(other)),
    }));
    return { 'import/no-restricted-paths': ['error', { zones: [...zones, ...SERVER_ZONES] }] };
}

const refuse = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

// Expo names over a thousand globals, which `import/no-cycle` would serialise at each step of its search. TypeScript needs none.
const withGlobalsForJavaScriptOnly = ({ languageOptions: { globals = {}, ...languageOptions } = {}, ...config }) => [
    { ...config, languageOptions },
    { files: config.files ?? ['**/*.js'], languageOptions: { globals } },
];

module.exports = defineConfig([
    { ignores: ['dist', '.expo', '.cache', '.data', 'android', 'ios', 'test-results', 'playwright-report', 'example.*'] },
    expo.flatMap(withGlobalsForJavaScriptOnly),
    prettier,
    {
        settings: { 'import/internal-regex': '^@/', 'import/ignore': ['node_modules'] },
        rules: {
            eqeqeq: ['error', 'always', { null: 'ignore' }],
            'no-console': ['error', { allow: ['warn', 'error'] }],
            'no-debugger': 'error',
            'prefer-const': 'error',
            'import/no-cycle': ['error', { disableScc: true }],
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
                    alphabetize: { order: 'asc', caseInsensitive: true },
                    'newlines-between': 'never',
                },
            ],
            // The compiler checks these, and they parse every dependency to do it again.
            'import/namespace': 'off',
            'import/default': 'off',
            'import/export': 'off',
            'import/no-named-as-default': 'off',
            'import/no-named-as-default-member': 'off',
        },
    },
    {
        files: ['**/*.ts', '**/*.tsx'],
        ignores: TESTS,
        rules: {
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/explicit-module-boundary-types': 'error',
            ...importsOnly(MAY_IMPORT),
        },
    },
    {
        // A hook that serves one area lives beside its screens, and may import what any hook may.
        files: ['src/components/**/use*.ts'],
        rules: importsOnly({ 'src/components': ['src/hooks', ...MAY_IMPORT['src/hooks']] }),
    },
    {
        files: ['app/**', 'src/**'],
        ignores: [...TESTS, 'src/domain/**'],
        rules: refuse(['zod', '@/domain/schemas', 'node:*'], 'The app ships neither zod nor Node modules.'),
    },
    {
        files: ['src/domain/**'],
        ignores: TESTS,
        rules: refuse(['react', 'react-*', 'expo*', 'node:*'], 'The domain is free of React, Node and I/O.'),
    },
    { files: ['cli/**', 'bench/**', 'scripts/**'], rules: { 'no-console': 'off' } },
]);
