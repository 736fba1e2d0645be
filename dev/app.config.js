const productionConfig = require('../app.config');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
    ...productionConfig,
    platforms: [...productionConfig.platforms, 'web'],
    // Plugins configure native builds, which are made from the repository root.
    plugins: [],
};
