const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);

const NOT_THE_APP = ['server', 'data', 'demo-data', 'dist', 'test-results'];
const escaped = (folder) => path.join(__dirname, folder, path.sep).replace(/\W/g, '\\$&');
config.resolver.blockList = [
  config.resolver.blockList,
  NOT_THE_APP.map((folder) => new RegExp(`^${escaped(folder)}`)),
].flat();

// Without inlineRem, phones draw everything smaller than the web does.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
