// eslint-disable-next-line import/no-restricted-paths
export * from '../people/signIn.js';
