const { existsSync } = require('node:fs');
const path = require('node:path');

const PROJECT_ROOT = path.dirname(require.resolve('../package.json'));

const FIREBASE_CREDENTIAL_FILES = {
    android: 'google-services.json',
    ios: 'GoogleService-Info.plist',
};

/** @param {string} relativePath */
function hasProjectFile(relativePath) {
    return existsSync(path.join(PROJECT_ROOT, relativePath));
}

/**
 * Firebase's config plugins and native build steps fail without the credential files, so a
 * development build that lacks them leaves Firebase out.
 */
function hasFirebaseCredentials() {
    return Object.values(FIREBASE_CREDENTIAL_FILES).every(hasProjectFile);
}

module.exports = {
    FIREBASE_CREDENTIAL_FILES,
    PROJECT_ROOT,
    hasFirebaseCredentials,
    hasProjectFile,
};
