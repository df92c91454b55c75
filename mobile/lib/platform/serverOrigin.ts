import Constants from 'expo-constants';

/** A release build names its server. In development it runs on the machine that runs Metro. */
function findServer(): string {
  const { serverUrl, developmentPort = 3000 } = Constants.expoConfig?.extra ?? {};
  if (serverUrl) return serverUrl.replace(/\/+$/, '');
  if (!__DEV__) throw new Error('This build has no server. Build it with APP_SERVER_URL set.');
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${metroHost}:${developmentPort}`;
}

export const serverOrigin = findServer();
