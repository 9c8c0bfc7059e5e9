const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const escapeRegExp = require('escape-string-regexp');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

// Metro neither watches these folders nor lets the app import from them.
const NOT_THE_APP = [
  '.data',
  'android',
  'bench',
  'dev',
  'e2e',
  'ios',
  'server',
  'vendor',
  'web',
];

const defaults = getDefaultConfig(__dirname);
const blockList = NOT_THE_APP.map(
  folder => new RegExp(`^${escapeRegExp(path.join(__dirname, folder, '/'))}`),
).concat(defaults.resolver.blockList);

module.exports = withNativeWind(
  mergeConfig(defaults, { resolver: { blockList } }),
  { input: './global.css', inlineRem: 16 },
);
