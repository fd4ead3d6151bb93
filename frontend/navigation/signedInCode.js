import { SignedInApp } from './SignedInApp';

const LOADED = { data: { SignedInApp } };

// A phone has all of the app's code from the start.
export const useSignedInCode = () => LOADED;
