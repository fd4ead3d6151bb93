import * as Linking from 'expo-linking';

// Navigation starts only after sign-in, so a link that arrives earlier waits here.
let waiting = Linking.getInitialURL();
Linking.addEventListener('url', ({ url }) => (waiting = url));

export const linkPrefixes = () => [Linking.createURL('/')];

export const waitingLink = async () => waiting;

export function forgetLink() {
  waiting = null;
}
