import { MODES } from '../accounts.js';
import { CODE_DIGITS } from '../limits.js';
import { TOPICS } from '../notifications.js';
import {
  choice,
  code,
  contact,
  countryCode,
  deviceZone,
  digits,
  form,
  line,
  listOf,
  timeZone,
} from './fields.js';

export const contactSchema = form({ contact: contact(), countryCode: countryCode() });

export const signInSchema = contactSchema.shape({
  code: code('Code').required(),
  timeZone: deviceZone(),
});

/** The form catches a slip before it uses up a try. To the server, any wrong code is a 401. */
export const codeFormSchema = contactSchema.shape({ code: digits('Code', CODE_DIGITS).required() });

const displayName = () => line('Name', 80);

/** The profile form, which needs both fields. */
export const profileSchema = form({
  displayName: displayName().required(),
  countryCode: countryCode().required(),
});

const topic = () => choice('Topic', Object.keys(TOPICS));

export const profileChangeSchema = form({
  displayName: displayName().test(
    'not blank',
    'Name is required.',
    (value, { originalValue }) => value !== undefined || originalValue === undefined,
  ),
  countryCode: countryCode(),
  timeZone: timeZone(),
  mutedTopics: listOf('Muted topics', topic()),
  mute: topic(),
  unmute: topic(),
});

export const modeSchema = form({ mode: choice('Mode', MODES).required() });

export const deviceSchema = form({
  token: line('Device token', 512).required(),
  platform: choice('Platform', ['ios', 'android', 'web']).required(),
});
