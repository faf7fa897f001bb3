const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without "module", Victory, d3 and react-hook-form are each bundled twice: as ESM and as CommonJS.
config.resolver.resolverMainFields = ['react-native', 'browser', 'module', 'main'];

module.exports = config;
