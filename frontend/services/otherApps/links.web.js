// In a browser the address bar holds the link through sign-in.
export function watchLinks() {}

export const forgetLink = () => window.history.replaceState(null, '', '/');

export const linkSource = () => ({ prefixes: [] });

export const linkTo = (path) => `${window.location.origin}/${path}`;
