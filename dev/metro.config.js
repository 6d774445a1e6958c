const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// dev/ is the project root, so Metro does not see src/ or node_modules/ unless they are listed.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
