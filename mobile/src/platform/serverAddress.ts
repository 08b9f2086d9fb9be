import Constants from 'expo-constants';
import { BUILD_SETTINGS } from './buildSettings';

const DEVELOPMENT_PORT = 4000;

function findServer(): string {
  const configured = BUILD_SETTINGS.apiUrl;
  if (configured) return configured.replace(/\/+$/, '');

  // Set only while Expo's development server is serving the app.
  const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (developmentHost) return `http://${developmentHost}:${DEVELOPMENT_PORT}`;
  throw new Error("Set EXPO_PUBLIC_API_URL to the server's address when building the app.");
}

export const SERVER_ADDRESS: string = findServer();
