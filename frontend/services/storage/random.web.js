export const randomBytes = (count) => crypto.getRandomValues(new Uint8Array(count));
