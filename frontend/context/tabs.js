import { createContext } from 'react';

/** True for a screen that has the tab bar beneath it. */
export const InTabContext = createContext(false);
