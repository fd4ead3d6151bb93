import * as account from './account';
import * as admin from './admin';
import * as fleet from './fleet';
import * as review from './review';
import * as rides from './rides';
import * as settings from './settings';
import * as wallet from './wallet';

/**
 * Each area lists its `screens` as `{name, component, title, path, icon?, tabLabel?}`,
 * and may list `overlays`: components that stay mounted while someone is signed in.
 */
const AREAS = [account, wallet, review, rides, fleet, admin, settings];

export const screens = AREAS.flatMap((area) => area.screens);
export const overlays = AREAS.flatMap((area) => area.overlays ?? []);

export const screensNamed = (names) =>
  names.flatMap((name) => screens.filter((screen) => screen.name === name));
