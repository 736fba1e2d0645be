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
    roots: ['<rootDir>/config', '<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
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

const gestureHandlerSource = '<rootDir>/node_modules/react-native-gesture-handler/src';
const appSourcePattern = '^(?!.*node_modules).*/src/.+\\.tsx?$';

function createPlatformProject(platform) {
    // As in a phone build, so that a value that React Compiler leaves stale fails a test.
    const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
    return {
        ...commonOptions,
        displayName: platform,
        preset: `jest-expo/${platform}`,
        transform: { [appSourcePattern]: ['babel-jest', { caller }], '\\.mjs$': 'babel-jest' },
        testMatch: ['**/*.test.tsx', '**/*.native.test.ts'],
        testPathIgnorePatterns: platform === 'android' ? [] : ['\\.android\\.test\\.'],
        setupFilesAfterEnv: ['<rootDir>/test/support/native-mocks.ts'],
        moduleNameMapper: {
            ...pathAliases,
            '^lucide-react-native/icons/(.*)$':
                '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
            // The worklets plugin finds gesture callbacks only in the sources, which Metro uses.
            '^react-native-gesture-handler$': gestureHandlerSource,
            '^react-native-gesture-handler/jest-utils$': `${gestureHandlerSource}/jestUtils`,
            '^react-native-gesture-handler/(ReanimatedSwipeable)$': `${gestureHandlerSource}/components/$1`,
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
