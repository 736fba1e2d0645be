const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

/** Directories of `src/`, highest first. A layer imports only itself and the layers after it. */
const LAYERS = [
    ['routes'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['stores'],
    ['queries', 'crud'],
    ['sync'],
    ['storage'],
    ['services', 'helpers', 'theme', 'locale'],
    ['api'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
    target: directories.map((directory) => `./src/${directory}`),
    from: LAYERS.slice(0, index + 1)
        .flat()
        .map((directory) => `./src/${directory}`),
}));

const propertiesMissingInHermes = [
    { property: 'toSorted' },
    { property: 'throwIfAborted' },
    { object: 'Object', property: 'groupBy' },
    { object: 'Map', property: 'groupBy' },
    { object: 'crypto', property: 'randomUUID' },
    { object: 'Intl', property: 'PluralRules' },
    { object: 'Intl', property: 'RelativeTimeFormat' },
    { object: 'Intl', property: 'ListFormat' },
].map((restriction) => ({ ...restriction, message: 'It is missing at run time on a phone.' }));

module.exports = defineConfig([
    globalIgnores(['**/dist', '**/.expo', 'server', 'ios', 'android', 'src/api/generated.ts']),
    expoConfig,
    prettierConfig,
    {
        files: ['**/*.ts', '**/*.tsx'],
        rules: {
            '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
            '@typescript-eslint/consistent-type-imports': [
                'error',
                { fixStyle: 'inline-type-imports' },
            ],
            '@typescript-eslint/no-explicit-any': 'error',
            '@typescript-eslint/no-non-null-assertion': 'error',
            'no-nested-ternary': 'error',
            // A Playwright fixture without dependencies must still destructure its argument.
            'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
            'import/order': [
                'error',
                {
                    groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
                    pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
                    pathGroupsExcludedImportTypes: ['builtin'],
                    alphabetize: { order: 'asc' },
                    'newlines-between': 'always',
                },
            ],
        },
    },
    {
        files: ['index.ts', 'src/**'],
        ignores: ['**/*.test.*'],
        rules: {
            'import/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...layerZones,
                        { target: ['./index.ts', './src'], from: ['./dev', './test'] },
                        {
                            target: './src/domain',
                            from: './src',
                            except: ['./domain', './api/generated.ts'],
                        },
                    ],
                },
            ],
            'no-restricted-properties': ['error', ...propertiesMissingInHermes],
            'no-restricted-imports': [
                'error',
                {
                    name: 'lucide-react-native',
                    allowTypeImports: true,
                    message: 'Import lucide-react-native/icons/<name>; the index has every icon.',
                },
            ],
        },
    },
    {
        files: ['src/domain/**'],
        rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }] },
    },
]);
