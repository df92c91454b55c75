import Constants from 'expo-constants';

/**
 * A release build names its server in EXPO_PUBLIC_SERVER_URL. In development the server runs on
 * the machine that Metro serves the app from.
 */
function findServer(): string {
  const configured = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configured) return configured.replace(/\/+$/, '');
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000}`;
}

export const serverOrigin = findServer();
