const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const literally = text => text.replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Dev data and build output. Anchored, as the project may itself lie under ~/.local.
    blockList: new RegExp(`^${literally(path.join(__dirname, '.local'))}`),
  },
});
