import * as later from './later';

const LOADED = { data: later };

// A phone has all of the app's code from the start.
export const useLaterCode = () => LOADED;
