import { matchBundled } from './bundled.js';
import { matchImported } from './imported.js';

/** The likeliest places of every source for `{words, near}`, not yet checked or ranked. */
export const gather = async (unit, query) =>
  (await Promise.all([matchImported(unit, query), matchBundled(query)])).flat();
