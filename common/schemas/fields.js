import * as yup from 'yup';
import { isCalendarDate, isTimeZone } from '../calendar.js';
import { normaliseContact } from '../contact.js';
import { COUNTRY_CODES } from '../countries.js';
import { parsePoint } from '../geo.js';
import {
  DEFAULT_PAGE_SIZE,
  MAX_ADDRESS_LENGTH,
  MAX_PAGE_SIZE,
  MAX_TEXT_LENGTH,
  MIN_REASON_LENGTH,
} from '../limits.js';
import { cleanLine, cleanParagraphs, compactCode, plainLine } from '../text.js';

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

const required = ({ label }) => `${label} is required.`;
yup.setLocale({
  mixed: {
    required,
    notNull: required,
    defined: required,
    notType: ({ label, path, type }) => `${label ?? path} must be ${TYPE_NAMES[type]}.`,
    oneOf: ({ label, values }) => `${label} must be one of: ${values}.`,
  },
  string: { max: ({ label, max }) => `${label} can be at most ${max} characters.` },
});
const TYPE_NAMES = {
  string: 'text',
  number: 'a number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

/** An object of known fields. Others are dropped first: yup trips over names like "constructor". */
export const form = (fields) =>
  yup
    .object(fields)
    .transform((value, original, schema) =>
      schema.isType(value) && value
        ? Object.fromEntries(
            Object.entries(value).filter(([name]) => Object.hasOwn(schema.fields, name)),
          )
        : value,
    );

/** Text tidied by `clean`. Numbers count as text; blank counts as not given. */
const text = (label, clean) =>
  yup
    .mixed((value) => typeof value === 'string')
    .label(label)
    .typeError(`${label} must be text.`)
    .transform((value) => {
      if (value === null) return undefined;
      return ['string', 'number'].includes(typeof value)
        ? clean(String(value)) || undefined
        : value;
    });

/** Adds a rule that applies when the field is given. */
export const rule = (schema, message, holds) =>
  schema.test({ name: message, message, skipAbsent: true, test: holds });

const upTo = (schema, max) =>
  rule(
    schema,
    `${schema.spec.label} can be at most ${max} characters.`,
    (value) => [...value].length <= max,
  );

export const line = (label, max) => upTo(text(label, cleanLine), max);

export const paragraph = (label) => upTo(text(label, cleanParagraphs), MAX_TEXT_LENGTH);

export const code = (label) => upTo(text(label, compactCode), 40);

/** A code of exactly `count` digits, so that a slip is refused before it can use up a try. */
export const digits = (label, count) =>
  rule(
    text(label, compactCode),
    `${label} must be ${count} digits.`,
    (value) => value.length === count && /^\d+$/.test(value),
  );

const keyword = (label) => text(label, (value) => plainLine(value).toLowerCase());

export const choice = (label, options) => keyword(label).oneOf(options);

export const id = (label) =>
  rule(keyword(label), `${label} is not a valid id.`, (value) => UUID.test(value));

export const flag = (label) => yup.boolean().label(label);

export const listOf = (label, item) =>
  yup
    .array(item.required())
    .label(label)
    .transform((items) => (Array.isArray(items) ? [...new Set(items)] : items));

export function wholeNumber(label, min, max) {
  const message = `${label} must be a whole number from ${min} to ${max}.`;
  const number = yup
    .number()
    .label(label)
    .typeError(message)
    .transform((value, typed) => {
      if (typeof typed !== 'string') return Array.isArray(typed) ? NaN : value;
      return plainLine(typed) ? Number(plainLine(typed)) : undefined;
    });
  return rule(number, message, (value) => Number.isInteger(value) && value >= min && value <= max);
}

export const calendarDate = (label) =>
  rule(
    text(label, plainLine),
    `${label} must be a real date, written as YYYY-MM-DD.`,
    isCalendarDate,
  );

export const timeZone = () =>
  rule(line('Time zone', 64), 'Time zone must be a name such as Europe/London.', isTimeZone);

/** The zone that a device reports. One that it cannot name, such as Etc/Unknown, is left out. */
export const deviceZone = () =>
  text('Time zone', (name) => (isTimeZone(name.trim()) ? name.trim() : ''));

export const countryCode = () =>
  rule(
    text('Country', (value) => compactCode(value).replace(/^UK$/, 'GB')),
    'Country must be the UK, the US or an EU member, as a two-letter code.',
    (value) => COUNTRY_CODES.includes(value),
  );

/** An e-mail address or phone number. A national number takes its country from `countryCode`. */
export const contact = () =>
  yup.mixed().when('countryCode', ([country]) =>
    rule(
      text('E-mail or phone number', (typed) => normaliseContact(typed, country) ?? typed.trim()),
      'Enter an e-mail address, or a phone number with its country code.',
      (value) => normaliseContact(value) !== null,
    ).required(),
  );

const ARABIC_DECIMAL_MARK = '\u066b';

/** A decimal string. Takes a decimal comma and a currency sign, but "1 50" is not read as 150. */
export function amount(label, { decimals = 2, max }) {
  const clean = (typed) =>
    cleanLine(plainLine(typed).replace(/[£$€]/g, ' ').replace(ARABIC_DECIMAL_MARK, '.'))
      .replace(/ (?=\d{3}\b)| (?=[.,])|([.,]) /g, '$1')
      .replace(',', '.')
      .replace(/^\./, '0.')
      .replace(/\.$/, '');
  const problemWith = (value) => {
    if (!/^-?\d+(\.\d+)?$/.test(value)) return 'must be an amount such as 1.50';
    if (value.startsWith('-')) return 'cannot be negative';
    if (value.split('.')[1]?.length > decimals)
      return `can have at most ${decimals} decimal places`;
    return Number(value) > max ? `can be at most ${max}` : null;
  };
  return text(label, clean).test({
    name: 'amount',
    skipAbsent: true,
    test: (value, { createError }) =>
      !problemWith(value) || createError({ message: `${label} ${problemWith(value)}.` }),
  });
}

function degrees(label, bound) {
  const message = `${label} must be a number from -${bound} to ${bound}.`;
  const number = yup
    .number()
    .label(label)
    .typeError(message)
    .transform((value, typed) => (Array.isArray(typed) ? NaN : value));
  return rule(number, message, (value) => Math.abs(value) <= bound).required();
}

export const pointFields = { lat: degrees('Latitude', 90), lng: degrees('Longitude', 180) };

export const point = (label, moreFields) =>
  form({ ...pointFields, ...moreFields })
    .label(label)
    .default(undefined);

export const pointTextMessage = (name) =>
  `${name} must be LAT,LNG, with a latitude from -90 to 90 and a longitude from -180 to 180.`;

/** A point written "LAT,LNG" in a query string. */
export const pointText = (name) =>
  yup
    .mixed((value) => typeof value === 'object' && 'lat' in value)
    .typeError(pointTextMessage(name))
    .transform((text) => (text ? (parsePoint(text) ?? text) : undefined));

export const addressText = () => line('Address', MAX_ADDRESS_LENGTH);

export const reason = () =>
  rule(
    paragraph('Reason'),
    `The reason needs at least ${MIN_REASON_LENGTH} characters.`,
    (value) => [...value].length >= MIN_REASON_LENGTH,
  ).required(`A reason of at least ${MIN_REASON_LENGTH} characters is required.`);

export const pageFields = {
  cursor: rule(
    text('Cursor', cleanLine),
    'Cursor must be the "next" of an earlier page.',
    (value) => /^\d{1,15}$/.test(value),
  ),
  limit: wholeNumber('Page size', 1, MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
};

export const pageQuery = form(pageFields);
export const reasonSchema = form({ reason: reason() });
