/** Written into the bundle when it is made. `build-settings.js` checks them for a store build. */
export const BUILD_SETTINGS = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  alertChannel: process.env.EXPO_PUBLIC_ALERT_CHANNEL,
};
