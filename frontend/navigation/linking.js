import { linkSource } from '../services/otherApps/links';
import { screens } from './screens';

const pathsOf = (list) => Object.fromEntries(list.map(({ name, path }) => [name, path]));

/** A screen's link opens its tab if the mode has one. Otherwise it opens above the tabs. */
export const linkingFor = (tabs) => ({
  ...linkSource(),
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { path: '', screens: pathsOf(screens.filter(({ name }) => tabs.includes(name))) },
      ...pathsOf(screens.filter(({ name }) => !tabs.includes(name))),
    },
  },
});
