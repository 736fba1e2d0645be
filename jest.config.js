const pathAliases = {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
};

const untranspiledPackages = [
    '@?react-native',
    '@?expo',
    '@gorhom',
    '@shopify/flash-list',
    'standard-navigation',
    'd3-',
    'internmap',
];

const commonOptions = {
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
    moduleNameMapper: pathAliases,
    transformIgnorePatterns: [
        `/node_modules/(?!${untranspiledPackages.join('|')})`,
        '/node_modules/@react-native/babel-preset/',
    ],
};

function createNodeProject(displayName, testMatch) {
    return {
        ...commonOptions,
        displayName,
        testMatch,
        transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
    };
}

function createPlatformProject(platform) {
    return {
        ...commonOptions,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        transform: { '\\.mjs$': 'babel-jest' },
        testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
        setupFilesAfterEnv: ['<rootDir>/test/support/native-mocks.ts'],
        moduleNameMapper: {
            ...pathAliases,
            '^lucide-react-native/icons/(.*)$':
                '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
        },
    };
}

module.exports = {
    testTimeout: 60_000,
    projects: [
        createNodeProject('unit', ['**/*.test.ts', '!**/*.native.test.ts', '!**/test/contract/**']),
        createNodeProject('contract', ['**/test/contract/*.test.ts']),
        createPlatformProject('ios'),
        createPlatformProject('android'),
    ],
};
