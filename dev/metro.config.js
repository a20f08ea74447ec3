const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

module.exports = { ...getDefaultConfig(path.resolve('.')), watchFolders: [path.resolve('..')] };
