import { createContext } from 'react';

/** False within a screen that another has covered. */
export const InViewContext = createContext(true);
