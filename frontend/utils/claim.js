// What a passenger is told was checked. `checks` is `{identity, licence, insurance, …}`, as booleans.
import { DOCUMENT_TYPES } from '@ride/common/documents.js';

export const labelOfCheck = (name) => DOCUMENT_TYPES[name]?.label ?? 'Identity';

/** "identity, licence and insurance" */
function spellChecks(checks, wanted) {
  const labels = Object.keys(checks)
    .filter((name) => checks[name] === wanted)
    .map((name) => labelOfCheck(name).toLowerCase());
  return [labels.slice(0, -1).join(', '), labels.at(-1)].filter(Boolean).join(' and ');
}

export const spellPassed = (checks) => spellChecks(checks, true);
export const spellLapsed = (checks) => spellChecks(checks, false);
