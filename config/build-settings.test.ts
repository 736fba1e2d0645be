import { validateApiUrl, validateEnvFiles, validateFirebaseFiles } from './build-settings';

const CREDENTIAL_FILES = ['google-services.json', 'GoogleService-Info.plist'];

function createFileLookup(existingPaths: string[]) {
    return (relativePath: string) => existingPaths.includes(relativePath);
}

describe('validateApiUrl', () => {
    it.each(['https://api.rollmark.test', 'https://rollmark.test:8443/api/'])(
        'accepts %j in a release build',
        (apiUrl) => {
            expect(() => validateApiUrl(apiUrl, 'release')).not.toThrow();
        },
    );

    it.each([
        undefined,
        '',
        'api.rollmark.test',
        'http://api.rollmark.test',
        'https://',
        'https://api.rollmark.test ',
        'https://api.rollmark.test:port',
        'https://api.rollmark.test?version=1',
    ])('rejects %j in a release build', (apiUrl) => {
        expect(() => validateApiUrl(apiUrl, 'release')).toThrow(
            'API_URL must be an https:// base URL in a release build',
        );
    });

    it('accepts an HTTP URL in a development build', () => {
        expect(() => validateApiUrl('http://localhost:8000', 'development')).not.toThrow();
    });

    it('rejects a missing URL in a development build', () => {
        expect(() => validateApiUrl(undefined, 'development')).toThrow('received undefined');
    });
});

describe('validateEnvFiles', () => {
    it('accepts the files that every build step loads', () => {
        const hasFile = createFileLookup(['.env', '.env.local']);

        expect(() => validateEnvFiles(hasFile)).not.toThrow();
    });

    it.each(['.env.production', '.env.production.local'])('rejects %s', (fileName) => {
        const hasFile = createFileLookup([fileName]);

        expect(() => validateEnvFiles(hasFile)).toThrow('Move them to .env');
    });
});

describe('validateFirebaseFiles', () => {
    it('names the missing credential file', () => {
        const hasFile = createFileLookup(['google-services.json']);

        expect(() => validateFirebaseFiles('android', hasFile)).toThrow(
            'missing from the project root: GoogleService-Info.plist.',
        );
    });

    it('accepts the credential files before a native project exists', () => {
        const hasFile = createFileLookup(CREDENTIAL_FILES);

        expect(() => validateFirebaseFiles('ios', hasFile)).not.toThrow();
    });

    it.each([
        ['android', 'android/app/google-services.json'],
        ['ios', 'ios/Rollmark/GoogleService-Info.plist'],
    ] as const)('accepts an %s project that contains %s', (platform, credentialPath) => {
        const hasFile = createFileLookup([...CREDENTIAL_FILES, platform, credentialPath]);

        expect(() => validateFirebaseFiles(platform, hasFile)).not.toThrow();
    });

    it.each(['android', 'ios'] as const)(
        'rejects an %s project that predates the credential files',
        (platform) => {
            const hasFile = createFileLookup([...CREDENTIAL_FILES, platform]);

            expect(() => validateFirebaseFiles(platform, hasFile)).toThrow(
                'was generated without Firebase',
            );
        },
    );
});
