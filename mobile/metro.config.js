const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server's data folder changes all the time and holds no app code.
config.resolver.blockList = [config.resolver.blockList, /[/\\]\.data[/\\]/].flat();

module.exports = config;
