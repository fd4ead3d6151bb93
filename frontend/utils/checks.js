import { spellDate } from '@ride/common/calendar.js';
import { DOCUMENT_TYPES } from '@ride/common/documents.js';
import { countOf } from '@ride/common/text.js';
import { DOCUMENT_STATES } from './documents';

// Short enough for two to stand side by side on a small phone.
const shortDate = (date) => spellDate(date).replace(/(?<=[a-z]{3})[a-z]+/i, '');

const detail = (noun, show) => ({
  matches: `The ${noun} matches`,
  differs: `The ${noun} differs`,
  unreadable: `The ${noun} could not be confirmed`,
  show,
});

const sharpness = (noun) => ({
  matches: `The ${noun} is sharp`,
  unreadable: `The ${noun} looks blurred`,
});

const CHECKS = {
  name: detail('name'),
  date_of_birth: detail('date of birth', shortDate),
  expiry_date: detail('expiry date', shortDate),
  number: detail('number'),
  plate: detail('plate'),
  id_sharpness: sharpness('ID photo'),
  selfie_sharpness: sharpness('selfie'),
  passport_zone: {
    matches: 'The ID’s check digits add up',
    differs: 'The ID’s check digits are wrong, so it may have been altered',
    unreadable: 'The ID’s check digits could not be read',
  },
  passport_expiry: {
    matches: 'The ID is in date',
    differs: 'The ID has expired',
    unreadable: 'The ID’s expiry date could not be read',
    show: shortDate,
  },
  duplicate: { matches: 'Not seen on another account' },
};

const SHARED = {
  identity: 'name and date of birth',
  number: 'document number',
  photo: 'photo',
};

/** What to say while there are no results, for each `checksState`. */
export const UNCHECKED = {
  waiting: {
    tone: 'waiting',
    icon: 'timer-sand',
    label: 'Checks running',
    message: 'The photos are still being read. Wait a moment, or judge them yourself.',
  },
  failed: {
    tone: 'warning',
    icon: 'alert',
    label: 'Checks could not run',
    message: 'This is a fault of the server, and says nothing of the photos. Judge them yourself.',
  },
  skipped: {
    tone: 'neutral',
    icon: 'information',
    label: 'Not read automatically',
    message: 'These photos were not compared with what was typed.',
  },
};

export const subjectOf = ({ document, documentType = document?.type }) =>
  DOCUMENT_TYPES[documentType]?.label ?? 'Identity';

function describeCheck({ name, result, typed, read }) {
  const { show = String, [result]: title = `${name}: ${result}` } = CHECKS[name] ?? {};
  const tone = { matches: 'good', differs: 'bad', unreadable: 'warning' }[result];
  return { key: name, tone, title, typed: typed && show(typed), read: read && show(read) };
}

/** One warning for each other account, naming all that it shares. */
const describeDuplicates = (duplicates) =>
  [...new Set(duplicates.map(({ owner }) => owner.id))].map((id) => {
    const shared = duplicates.filter(({ owner }) => owner.id === id);
    const things = shared.map(({ subject }) => `the same ${SHARED[subject]}`).join(', and ');
    return {
      key: id,
      tone: 'bad',
      title: `Another account has ${things}`,
      account: shared[0].owner,
    };
  });

const withResult = (checks, wanted) =>
  checks.filter(({ result }) => result === wanted).map(describeCheck);

export const passedChecksOf = ({ checks }) => withResult(checks, 'matches');

/** What a waiting resubmission changes about the identity that was approved before it. */
function describeEarlier({ open, earlier, submission }) {
  if (!open || !earlier) return [];
  const { revocation, submission: before } = earlier;
  const effect = 'Approving sends their valid documents back to review.';
  return [
    revocation && {
      key: 'revoked',
      tone: 'bad',
      title: 'Their earlier identity was revoked',
      message: `“${revocation.reason}” ${effect}`,
    },
    before.dateOfBirth !== submission.dateOfBirth && {
      key: 'birth changed',
      tone: 'bad',
      title: 'The date of birth has changed',
      message: `It was ${spellDate(before.dateOfBirth)}. ${effect}`,
    },
  ].filter(Boolean);
}

/** The gravest first. */
export function warningsOf({ checks, duplicates, ...review }) {
  const read = checks.filter(({ name }) => name !== 'duplicate');
  return [
    ...describeEarlier(review),
    ...describeDuplicates(duplicates),
    ...withResult(read, 'differs'),
    ...withResult(read, 'unreadable'),
  ];
}

/** An item's checks as one chip. */
export function summariseChecks(item) {
  const warnings = warningsOf(item);
  if (warnings.length > 0) {
    return { tone: warnings[0].tone, icon: 'alert', label: countOf(warnings.length, 'warning') };
  }
  return (
    UNCHECKED[item.checksState] ?? { tone: 'good', icon: 'check-circle', label: 'No warnings' }
  );
}

/** A past decision as a chip. */
export function describeDecision({ action, status }) {
  if (action === 'revoke') return DOCUMENT_STATES.revoked;
  return status === 'rejected'
    ? DOCUMENT_STATES.rejected
    : { ...DOCUMENT_STATES.valid, label: 'Approved' };
}

/** What an approval vouches for that no check can, or null. */
export function questionFor({ anyCar, publicName }) {
  if (anyCar) {
    return {
      title: 'Does this policy cover any car they drive?',
      message: 'Approving counts them as insured in every car. If it names a car, reject it.',
    };
  }
  if (!publicName) return null;
  return {
    title: `Passengers will see “${publicName}”`,
    message: 'Check that this is their given name and initial, and that the two faces match.',
  };
}
