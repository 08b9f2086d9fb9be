const { getDefaultConfig } = require('expo/metro-config');
const { checkStoreSettings, settingsKey } = require('./build-settings');

// Gradle and Xcode make a release's bundle with this command.
if (process.argv.includes('export:embed') && process.env.NODE_ENV === 'production') {
  checkStoreSettings(process.env);
}

const config = getDefaultConfig(__dirname);

// The server's data folder changes all the time and holds no app code.
config.resolver.blockList = [config.resolver.blockList, /[/\\]\.data[/\\]/].flat();

// Settings are written into the code as it is compiled, and Metro's cache knows nothing of them.
config.cacheVersion += settingsKey(process.env);

module.exports = config;
