// Expo's development server calls Promise.withResolvers, which Node 20 lacks.
require('promise.withresolvers/auto');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module is evaluated on first use, so a launch runs only the code that Today needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
