const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

// The app's source and dependencies are outside this nested project.
module.exports = {
  ...getDefaultConfig(__dirname),
  watchFolders: [path.resolve(__dirname, '../..')],
};
