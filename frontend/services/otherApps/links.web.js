// In a browser the address bar holds the link through sign-in.
export const linkPrefixes = () => [];

export const linkTo = (path) => `${window.location.origin}/${path}`;

export const waitingLink = async () => null;

export const forgetLink = () => window.history.replaceState(null, '', '/');
