// A browser has no keychain. The page's content security policy is what guards this storage.
const KEY = 'session-token';

export const readToken = async () => localStorage.getItem(KEY);
export const saveToken = async (token) => localStorage.setItem(KEY, token);
export const forgetToken = async () => localStorage.removeItem(KEY);
