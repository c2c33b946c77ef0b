const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { escapeRegExp } = require('es-toolkit');
const { withNativeWind } = require('nativewind/metro');

const EXCLUDED_DIRECTORIES = ['.cache', 'server', 'tools'];

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache is shared by all projects, and holds an absolute path for each import().
  cacheVersion: __dirname,
  resolver: {
    blockList: EXCLUDED_DIRECTORIES.map(
      name =>
        new RegExp(`^${escapeRegExp(path.join(__dirname, name, path.sep))}`),
    ),
  },
});

// NativeWind's default rem is 14; the design's 4-point grid needs 16.
module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
});
