/** A stage's outcome in words, and whether it is good enough. `strict` allows no skipping. */
export function judge({ passed, skipped, missing }, { strict }) {
  if (!missing && !passed) return { ok: false, words: 'FAILED' };
  if (!missing && !skipped) return { ok: true, words: 'passed' };
  const gap = missing ? `NOT RUN: ${missing}` : `passed, with ${skipped} skipped`;
  return { ok: !strict, words: strict ? `${gap}. FAILED, as CI=true allows no skipping` : gap };
}
