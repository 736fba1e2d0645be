const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

module.exports = {
    ...getDefaultConfig(__dirname),
    // Without the repository root, Fast Refresh ignores `src/`.
    watchFolders: [path.dirname(__dirname)],
};
