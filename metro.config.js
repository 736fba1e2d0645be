const { getDefaultConfig } = require('expo/metro-config');

const {
    validateApiUrl,
    validateEnvFiles,
    validateFirebaseFiles,
} = require('./config/build-settings');
const { hasProjectFile } = require('./config/project-files');

const config = getDefaultConfig(__dirname);
const getDefaultTransformOptions = config.transformer.getTransformOptions;

// Metro calls this before each bundle of the production entry, whether Gradle, Xcode or
// `expo export` requests it. Unlike app.config.js, it is told whether the build is a release.
config.transformer.getTransformOptions = (entryFiles, options, getDependencies) => {
    validateEnvFiles(hasProjectFile);
    validateApiUrl(process.env.API_URL, options.dev ? 'development' : 'release');
    validateFirebaseFiles(options.platform, hasProjectFile);
    return getDefaultTransformOptions(entryFiles, options, getDependencies);
};

module.exports = config;
