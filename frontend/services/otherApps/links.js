import * as Linking from 'expo-linking';
import { serverAddress } from '../server/address';

// Navigation starts only after sign-in, so a link that arrives earlier waits here.
let waiting = null;
let openNow = null;

/**
 * Call each time the app mounts: Android can open a new window, with its own first link, on code
 * that is still running. Returns a way to stop.
 */
export function watchLinks() {
  waiting = Linking.getInitialURL();
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (openNow) openNow(url);
    else waiting = url;
  });
  return () => subscription.remove();
}

export function forgetLink() {
  waiting = null;
}

async function takeWaitingLink() {
  const link = waiting;
  forgetLink();
  return link;
}

/** The navigator's `linking` options that give it each link exactly once. */
export const linkSource = () => ({
  prefixes: [Linking.createURL('/'), serverAddress],
  getInitialURL: takeWaitingLink,
  subscribe(listener) {
    openNow = listener;
    return () => void (openNow = null);
  },
});

/** A link to share. The HTTPS one opens the app if it is installed, and the web app if not. */
export const linkTo = (path) =>
  serverAddress.startsWith('https:') ? `${serverAddress}/${path}` : Linking.createURL(path);
