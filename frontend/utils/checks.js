import { spellDate } from '@ride/common/calendar.js';
import { DOCUMENT_TYPES } from '@ride/common/documents.js';
import { countOf } from '@ride/common/text.js';
import { DOCUMENT_STATES } from './documents';

// Short enough for two to stand side by side on a small phone.
const shortDate = (date) => spellDate(date).replace(/(?<=[a-z]{3})[a-z]+/i, '');

const detail = (noun, show) => ({
  noun,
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
  start_date: {
    ...detail('start date', shortDate),
    matches: 'It starts by the date that was typed',
    differs: 'It starts later than was typed',
  },
  expiry_date: detail('expiry date', shortDate),
  number: detail('number'),
  plate: detail('plate'),
  hire_use: {
    noun: 'use for hire',
    matches: 'The policy covers carrying passengers for payment',
    differs: 'The policy does not cover carrying passengers for payment',
    unreadable: 'Cover for paying passengers could not be confirmed',
    show: (words) => `“${words}”`,
  },
  id_sharpness: sharpness('ID photo'),
  selfie_sharpness: sharpness('selfie'),
  passport_zone: {
    noun: 'ID’s check digits',
    matches: 'The ID’s check digits add up',
    differs: 'The ID’s check digits are wrong, so it may have been altered',
    unreadable: 'The ID’s check digits could not be read',
  },
  passport_expiry: {
    noun: 'ID’s expiry date',
    matches: 'The ID is in date',
    differs: 'The ID has expired',
    unreadable: 'The ID’s expiry date could not be read',
    show: shortDate,
  },
  duplicate: { noun: 'use on other accounts', matches: 'Not seen on another account' },
};

const SHARED = {
  identity: 'name and date of birth',
  id_number: 'ID number',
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

function describeCheck({ name, result, typed, read, printed }) {
  const { show = String, [result]: title = `${name}: ${result}` } = CHECKS[name] ?? {};
  const tone = { matches: 'good', differs: 'bad', unreadable: 'warning' }[result];
  const message =
    printed &&
    `It ends at ${printed.time} on ${spellDate(printed.date)}, so the day before is its last whole day.`;
  return { key: name, tone, title, message, typed: typed && show(typed), read: read && show(read) };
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

export const hireUseOf = ({ checks }) => checks.find(({ name }) => name === 'hire_use');

const CHECK_OF_FIELD = {
  number: 'number',
  issueDate: 'start_date',
  expiryDate: 'expiry_date',
  vehicleId: 'plate',
  plate: 'plate',
};

/** The checks of values that the reader itself suggested, where its agreeing proves nothing. */
const suggestedIn = ({ document }) => [
  ...new Set(document?.readFromPhoto?.map((field) => CHECK_OF_FIELD[field])),
];

const nounsOf = (names) => names.map((name) => CHECKS[name].noun).join(', ');

function checksThatApplyTo({ document, vehicle }) {
  if (!document) return ['name', 'date_of_birth', 'passport_zone', 'passport_expiry', 'duplicate'];
  return [
    'name',
    'number',
    'start_date',
    document.expiryDate && 'expiry_date',
    vehicle && 'plate',
    document.type === 'insurance' && 'hire_use',
    'duplicate',
  ].filter(Boolean);
}

/** The checks that `passed`, and in words whatever was `notChecked`. */
export function passedChecksOf(review) {
  const suggested = suggestedIn(review);
  const made = review.checks.filter(
    ({ name, result }) => result !== 'matches' || !suggested.includes(name),
  );
  const skipped = checksThatApplyTo(review).filter((one) => !made.some(({ name }) => name === one));
  return { passed: withResult(made, 'matches'), notChecked: nounsOf(skipped) };
}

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
  const isUse = ({ name }) => name === 'hire_use';
  const read = checks
    .filter(({ name }) => name !== 'duplicate')
    .sort((one, other) => isUse(other) - isUse(one));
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

export const LAST_DAY = {
  title: 'The last day must be covered in full',
  message:
    'A policy that ends at noon or at 12:01 a.m. on 1 July has 30 June as its last day. One that ends at 23:59 or midnight on a day has that day.',
};

/** What a reviewer must look for, since no check can tell. Each is a Banner's props. */
export function adviceFor(review) {
  const { publicName } = review;
  const suggested = nounsOf(suggestedIn(review));
  return [
    suggested && {
      icon: 'eye-outline',
      title: `Read from the photo: ${suggested}`,
      message: 'The app filled this in and they kept it. Confirm it by eye.',
    },
    publicName && {
      title: `Passengers will see “${publicName}”`,
      message: 'Check that this is their given name and initial, and that the two faces match.',
    },
  ].filter(Boolean);
}

/** What a reviewer ticks before approving a policy. Each is a Row's props. */
export function promisesFor(review) {
  const { document, anyCar, fleet } = review;
  if (document?.type !== 'insurance') return [];
  const words = hireUseOf(review)?.read;
  return [
    {
      title: 'It covers carrying passengers for payment',
      subtitle: words ? `Read: “${words}”` : 'Look for “private hire” or “hire and reward”.',
    },
    anyCar && {
      title: 'It covers any car that they drive',
      subtitle: 'If it names a car, reject it.',
    },
    fleet && {
      title: `It covers every car in ${fleet.name}`,
      subtitle: 'That includes cars added later. If it lists its cars, reject it.',
    },
  ].filter(Boolean);
}
