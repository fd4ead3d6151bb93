// The first screen can be drawn without axios, so a browser fetches it with the first request.
export const createHttpClient = async (options) => (await import('axios')).create(options);
