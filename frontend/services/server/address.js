import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEVELOPMENT_PORT = 4040;

function findServer() {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  if (extra?.apiUrl) return extra.apiUrl.replace(/(\/api)?\/*$/, '');
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;
  // In development the backend runs on the machine that serves the app's code.
  const host = hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${extra?.apiPort ?? DEVELOPMENT_PORT}`;
}

export const serverAddress = findServer();
export const apiAddress = `${serverAddress}/api`;
