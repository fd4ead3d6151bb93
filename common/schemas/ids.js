import { line, rule, UUID } from './fields.js';

/** The start of an id, which is all that staff see of an erased person. */
export const SHORT_ID = /^[0-9a-f]{8}$/i;

export const idOrShortId = (label) =>
  rule(
    line(label, 100),
    `${label} is not a valid id.`,
    (value) => UUID.test(value) || SHORT_ID.test(value),
  );
