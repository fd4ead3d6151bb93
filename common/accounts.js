export const MODES = ['passenger', 'driver', 'owner_driver', 'fleet_operator'];
export const DRIVER_MODES = ['driver', 'owner_driver'];
export const STAFF_ROLES = ['none', 'reviewer', 'admin'];
export const OUTCOMES = ['approved', 'rejected'];

export const AUDIT_ACTIONS = [
  'role_change',
  'contact_change',
  'suspend',
  'reinstate',
  'decision',
  'revoke',
  'set_offline',
  'ride_records_export',
  'archive',
  'fleet_invite',
  'fleet_invite_revoke',
  'fleet_join',
  'fleet_leave',
  'fleet_remove',
  'report_view',
  'report_close',
  'rides_view',
  'deletion_request',
  'erasure',
  'sign_up',
  'profile_change',
  'file_view',
];

export const isActive = (user) => user.status === 'active';
export const isVerified = (user) => user.verificationStatus === 'approved';

// Staff rights lapse while an account is suspended or waiting for deletion.
export const isStaff = (user) => isActive(user) && user.staffRole !== 'none';
export const isAdmin = (user) => isActive(user) && user.staffRole === 'admin';

export const canSubmitIdentity = (user) => ['none', 'rejected'].includes(user.verificationStatus);

const TITLE =
  /^(mr|mrs|ms|miss|mx|dr|dra|doctor|prof|professor|rev|revd|sir|dame|lord|herr|frau|mme|mlle|sra|srta|sig|dott|(dipl|dr)\.?-ing|(ing|mag|med|mgr|sr|fr)\.)\.?$/i;
const SUFFIX = /^(jr|jnr|sr|snr|ii|iii|iv|esq|phd|mbe|obe|cbe)\.?$/i;

/** The words of a name, or of one side of its comma, without titles before or suffixes after. */
function namesIn(part) {
  const words = part.split(' ').filter((word) => /\p{L}/u.test(word));
  while (words.length > 1 && TITLE.test(words[0])) words.shift();
  while (words.length > 2 && SUFFIX.test(words.at(-1))) words.pop();
  return words;
}

export const firstNameOf = ({ displayName }) => namesIn(displayName)[0] ?? displayName;

// Two capitals are more often initials, as in "TJ Smith".
const isInCapitals = (word) => word.length > 2 && /\p{Lu}{2}/u.test(word) && !/\p{Ll}/u.test(word);

/** Documents put the surname first, and mark it with a comma or by capitals. */
export function splitName(legalName) {
  const [words, ...afterCommas] = legalName
    .split(',')
    .map(namesIn)
    .filter((part) => part.length);
  const givenNames = afterCommas.find(([word]) => !SUFFIX.test(word) && !TITLE.test(word));
  if (givenNames) return [givenNames[0], words.findLast((word) => !SUFFIX.test(word)) ?? words[0]];

  const given = words.findIndex((word) => /\p{Ll}/u.test(word));
  if (given > 0 && isInCapitals(words[given - 1]) && !/\p{Lu}{2}/u.test(words.at(-1))) {
    return [words[given], words[given - 1]];
  }
  return [words[0], words.slice(1).at(-1)];
}

const capitalise = (word) =>
  word.replace(
    /(\p{L})(\p{L}+)/gu,
    (_run, first, rest) => first + rest.replace(/İ/g, 'i').toLowerCase(),
  );

/** The name that passengers see: the given name and the surname's initial, with no title. */
export function shortenLegalName(legalName) {
  const [given, surname] = splitName(legalName);
  const shown = isInCapitals(given) ? capitalise(given) : given;
  return surname ? `${shown} ${surname.match(/\p{L}/u)[0].toUpperCase()}.` : shown;
}
