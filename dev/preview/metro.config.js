const { getDefaultConfig } = require('expo/metro-config');
const appConfig = require('../../metro.config');

const config = getDefaultConfig(__dirname);
// The app's source and dependencies are outside this nested project.
config.watchFolders = [appConfig.projectRoot];
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
