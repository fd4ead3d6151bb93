// Anyone can ask for a code to any number, and every text costs whoever runs the service.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { isAdmin } from '#common/accounts.js';
import { isEmail } from '#common/contact.js';
import { HOUR_MS } from '#common/limits.js';
import { addPoint, isWithin, takePointBack } from '../work/limits.js';
import { tellStaff } from './staff.js';

const TEXTS = { what: 'texts to strangers', windowMs: HOUR_MS };
const WARNING = { what: 'warnings about texts', count: 1, windowMs: HOUR_MS };

// A number has no type when its range is newer than the library's tables.
const MAYBE_MOBILE = ['MOBILE', 'FIXED_LINE_OR_MOBILE', undefined];

function isMobileIn(countries, contact) {
  const phone = parsePhoneNumberFromString(contact);
  const isServed = phone?.getPossibleCountries().some((code) => countries.includes(code));
  return isServed && MAYBE_MOBILE.includes(phone.getType());
}

export const goesByGateway = ({ settings }, contact) =>
  Boolean(settings.smsUrl) && !isEmail(contact);

/** Counts an invite or a new number's code. Gives null, or else why it must not be texted. */
export async function holdBackText(unit, contact) {
  const { smsCountries, smsPerHour } = unit.settings;
  if (!isMobileIn(smsCountries, contact))
    return 'Texts go only to mobile numbers in the countries that this service covers.';

  const { points } = await addPoint(unit, TEXTS, 'all');
  if (points >= smsPerHour && (await isWithin(unit, WARNING, 'all'))) {
    await tellStaff(unit, isAdmin, {
      kind: 'account',
      title: 'The hourly limit on texts has been reached',
      subject: 'The hourly limit on texts has been reached',
      body: `Invites and codes to new numbers stop at ${smsPerHour} an hour. Existing accounts still get their codes. If the demand is real, raise SMS_PER_HOUR.`,
    });
  }
  return points > smsPerHour ? 'This service has sent all the texts that it may this hour.' : null;
}

/** For a text that was counted and then failed. */
export const uncountText = (unit) => takePointBack(unit, TEXTS, 'all');
