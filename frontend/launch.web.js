import { followDevice } from './services/server/queryClient';

// The page has just come from the server, so checking the connection can wait for the first screen.
const FIRST_SCREEN_MS = 500;

setTimeout(followDevice, FIRST_SCREEN_MS);
