// What a passenger is told was checked. `checks` is `{identity, licence, insurance, …}`, as booleans.
import { DOCUMENT_TYPES } from '@ride/common/documents.js';
import { listInWords } from '@ride/common/text.js';

export const labelOfCheck = (name) => DOCUMENT_TYPES[name]?.label ?? 'Identity';

const spellChecks = (checks, wanted) =>
  listInWords(
    Object.keys(checks)
      .filter((name) => checks[name] === wanted)
      .map((name) => labelOfCheck(name).toLowerCase()),
  );

export const spellPassed = (checks) => spellChecks(checks, true);
export const spellLapsed = (checks) => spellChecks(checks, false);
