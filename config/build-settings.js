const { FIREBASE_CREDENTIAL_FILES } = require('./project-files');

/** Where `expo prebuild` copies each credential file when it configures Firebase. */
const NATIVE_CREDENTIAL_PATHS = {
    android: `android/app/${FIREBASE_CREDENTIAL_FILES.android}`,
    ios: `ios/Rollmark/${FIREBASE_CREDENTIAL_FILES.ios}`,
};

/**
 * @param {string | undefined} apiUrl
 * @param {'development' | 'release'} buildType
 */
function validateApiUrl(apiUrl, buildType) {
    const prefixes = buildType === 'release' ? ['https://'] : ['https://', 'http://'];
    const hasPrefix = prefixes.some((prefix) => apiUrl?.startsWith(prefix));
    // Request paths are appended to the value, so it cannot have whitespace, a query or a fragment.
    if (hasPrefix && URL.canParse(apiUrl) && !/[\s?#]/.test(apiUrl)) return;

    throw new Error(
        `API_URL must be an ${prefixes.join(' or ')} base URL in a ${buildType} build, ` +
            `received ${JSON.stringify(apiUrl)}. Set it in .env or in the environment.`,
    );
}

/**
 * Gradle and Xcode bundle with NODE_ENV=production but embed the app config without it. An API_URL
 * from a production-only file would pass validation and then be absent from the app.
 *
 * @param {(relativePath: string) => boolean} hasFile
 */
function validateEnvFiles(hasFile) {
    const fileName = ['.env.production', '.env.production.local'].find(hasFile);
    if (fileName) {
        throw new Error(`Native builds do not embed settings from ${fileName}. Move them to .env.`);
    }
}

/**
 * The production entry imports Crashlytics, which throws at launch if Firebase is not configured.
 *
 * @param {'android' | 'ios'} platform
 * @param {(relativePath: string) => boolean} hasFile
 */
function validateFirebaseFiles(platform, hasFile) {
    const missingFiles = Object.values(FIREBASE_CREDENTIAL_FILES).filter((file) => !hasFile(file));
    if (missingFiles.length > 0) {
        throw new Error(
            `Firebase credential files are missing from the project root: ${missingFiles.join(', ')}. ` +
                'Add them, or use "npm run dev", which needs none.',
        );
    }

    const hasNativeProject = hasFile(platform);
    if (hasNativeProject && !hasFile(NATIVE_CREDENTIAL_PATHS[platform])) {
        throw new Error(
            `${platform}/ was generated without Firebase. Run "npx expo prebuild --clean".`,
        );
    }
}

module.exports = { validateApiUrl, validateEnvFiles, validateFirebaseFiles };
