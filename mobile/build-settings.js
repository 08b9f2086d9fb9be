// The settings of src/platform/buildSettings.ts, as Metro meets them.
const ALERT_CHANNELS = ['local', 'gateway'];

/** Differs whenever a setting does. */
const settingsKey = (env) =>
  Object.entries(env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort()
    .map((setting) => JSON.stringify(setting))
    .join('');

/** Paths are added to the address as it is written, and anyone can read it out of the app. */
const isServerAddress = (text) => /^https:\/\/[^\s?#@]+$/.test(text) && URL.canParse(text);

/** A wrong setting cannot be put right once the app is on people's phones. */
function checkStoreSettings({ EXPO_PUBLIC_API_URL: address, EXPO_PUBLIC_ALERT_CHANNEL: channel }) {
  if (!isServerAddress(address)) {
    throw new Error(
      "A store build needs EXPO_PUBLIC_API_URL to be the server's https address, " +
        'such as https://wallet.example.com, with no password, query or spaces.',
    );
  }
  if (channel && !ALERT_CHANNELS.includes(channel)) {
    throw new Error(`EXPO_PUBLIC_ALERT_CHANNEL is ${ALERT_CHANNELS.join(' or ')}, not ${channel}.`);
  }
}

module.exports = { checkStoreSettings, settingsKey };
