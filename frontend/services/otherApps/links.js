import * as Linking from 'expo-linking';
import { serverAddress } from '../server/address';

// Navigation starts only after sign-in, so a link that arrives earlier waits here.
let waiting = Linking.getInitialURL();
Linking.addEventListener('url', ({ url }) => (waiting = url));

export const linkPrefixes = () => [Linking.createURL('/'), serverAddress];

/** A link to share. The HTTPS one opens the app if it is installed, and the web app if not. */
export const linkTo = (path) =>
  serverAddress.startsWith('https:') ? `${serverAddress}/${path}` : Linking.createURL(path);

export const waitingLink = async () => waiting;

export function forgetLink() {
  waiting = null;
}
