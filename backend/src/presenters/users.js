import { dateIn, shiftDate } from '#common/calendar.js';
import { regionOf } from '#common/countries.js';
import { DELETION_DUE_MONTHS } from '#common/limits.js';
import { pick } from '../database/rows.js';

const dueDate = (requestedAt) =>
  requestedAt && shiftDate(dateIn(requestedAt, 'UTC'), { months: DELETION_DUE_MONTHS });

/** What any member of staff sees of a user. */
export const presentUserToStaff = (user) => ({
  ...pick(user, [
    'id',
    'displayName',
    'publicName',
    'countryCode',
    'timeZone',
    'modes',
    'staffRole',
    'status',
    'suspensionReason',
    'verificationStatus',
    'deletionRequestedAt',
    'erasedAt',
    'createdAt',
  ]),
  country: user.countryCode && regionOf(user.countryCode).country,
  deletionDueDate: dueDate(user.deletionRequestedAt),
});

/** What the user and admins see. */
export const presentUser = (user) => ({
  ...presentUserToStaff(user),
  authId: user.contact,
  mutedTopics: user.mutedTopics,
  showsPortrait: Boolean(user.showsPortrait),
  portraitAsked: user.showsPortrait !== null,
});
