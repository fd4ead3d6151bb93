import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shortenLegalName } from '../accounts.js';
import { isTimeZone } from '../calendar.js';
import { COUNTRY_CODES, zoneOfCountry } from '../countries.js';
import { contactSchema, profileChangeSchema, signInSchema } from '../schemas/account.js';
import {
  amount,
  calendarDate,
  choice,
  contact,
  digits,
  line,
  paragraph,
  wholeNumber,
} from '../schemas/fields.js';

function assertReads(field, expected, spellings) {
  for (const typed of spellings) assert.equal(field.validateSync(typed), expected, typed);
}

test('a pasted contact loses what was copied along with it', () => {
  assertReads(contact(), "o'neill@example.com", [
    'O’Neill@example.com.',
    "<o'neill@example.com>,",
    "mailto:o'neill@example.com",
    "o'nei\u00adll@example.com\u2060",
  ]);
  assertReads(contact(), '+447400123456', ['tel:+44-7400-123456', '\u202a+44 7400 123456\u202c']);
});

test('an amount takes a currency sign and loose spaces, and is never read a hundred times over', () => {
  const fare = amount('Fare', { max: 1000 });
  assertReads(fare, '2.50', ['£ 2.50', '2,50\u00a0€', '2, 50', '2 . 50', '２．５０']);
  assertReads(fare, '1000', ['1 000', '1\u202f000']);
  for (const typed of ['1 50', '1€50', '1,000']) {
    assert.throws(() => fare.validateSync(typed), /Fare (must be an amount|can have at most)/);
  }
});

test('every kind of line break keeps words apart', () => {
  const spellings = ['\n', '\r\n', '\r', '\v', '\u0085', '\u2028'].map((gap) => `Ann${gap}Lee`);
  assertReads(line('Name', 80), 'Ann Lee', spellings);
  assertReads(paragraph('Note'), 'Ann\nLee', spellings);
});

test('a choice is read in any case and width', () => {
  assertReads(choice('Type', ['licence']), 'licence', [' Licence ', 'ｌｉｃｅｎｃｅ']);
});

test('Accounts: the digits of every script are read in every numeric field', () => {
  const scripts = Intl.supportedValuesOf('numberingSystem')
    .map((numberingSystem) => new Intl.NumberFormat('en', { numberingSystem }))
    .filter((script) => /^\p{Nd}$/u.test(script.format(7)));
  assert.ok(scripts.length > 50);
  for (const script of scripts) {
    const typed = (text) => [text.replace(/\d/g, script.format)];
    assertReads(digits('Code', 6), '314159', typed('314 159'));
    assertReads(amount('Fare', { max: 1000 }), '26.78', typed('26\u066b78'));
    assertReads(wholeNumber('Seats', 1, 16), 10, typed(' 10'));
    assertReads(calendarDate('Date'), '2030-06-26', typed('2030-06-26'));
    assertReads(contact(), '+447400123456', typed('0044 7400 123456'));
  }
});

test('a PIN of the wrong shape is refused before it is tried', () => {
  for (const typed of ['123', '12345', '12a4']) {
    assert.throws(() => digits('PIN', 4).validateSync(typed), /PIN must be 4 digits/);
  }
});

test('Accounts: a device that cannot name its zone signs in, and every country has one', () => {
  const zoneFrom = (timeZone) =>
    signInSchema.validateSync({ contact: 'a@example.com', code: '123456', timeZone }).timeZone;
  assert.equal(zoneFrom('Europe/Paris'), 'Europe/Paris');
  for (const unknown of ['Etc/Unknown', '', null]) assert.equal(zoneFrom(unknown), undefined);
  assert.deepEqual(
    COUNTRY_CODES.filter((code) => !isTimeZone(zoneOfCountry(code))),
    [],
  );
});

test('Accounts: an overseas number typed beside France gets its own country code', () => {
  const numbers = {
    '0692 00 01 23': '+262692000123',
    '+33 6 92 00 01 23': '+262692000123',
    '0639 01 23 45': '+262639012345',
    '0690 00 12 34': '+590690001234',
    '0694 20 12 34': '+594694201234',
    '0696 20 12 34': '+596696201234',
    '06 95 12 34 56': '+33695123456',
  };
  for (const [typed, stored] of Object.entries(numbers)) {
    assert.equal(contactSchema.validateSync({ contact: typed, countryCode: 'FR' }).contact, stored);
  }
});

test('Accounts: a name of invisible characters is refused, and one that needs them keeps them', () => {
  for (const displayName of [
    '\u200c',
    '\u200d \u200c',
    '\ufe0f',
    '\u2800',
    '\u115f',
    '\u{e0041}',
  ]) {
    assert.throws(() => profileChangeSchema.validateSync({ displayName }), /Name is required/);
  }
  for (const name of ['علی\u200cرضا', "Siobhán O'Neill", 'Łukasz Żółć', 'Müller-Lüdenscheidt']) {
    assertReads(line('Name', 80), name, [name]);
  }
});

test('Identity: passengers see the given name and an initial, however the name was copied', () => {
  const spellings = {
    'Maren O.': [
      'Maren Okafor',
      'OKAFOR, Maren',
      'OKAFOR,MAREN ADA',
      'Okafor, Mrs Maren',
      'OKAFOR Maren',
      'Maren OKAFOR',
      'MS MAREN ADA OKAFOR',
      'Prof. Dr. Maren Okafor',
      'Maren Okafor, Jr.',
      'Maren Okafor III',
      'Okafor Jr., Maren',
    ],
    'Jean-Luc É.': ['ÉTIENNE, JEAN-LUC'],
    'TJ S.': ['TJ Smith'],
    'Naoki I.': ['Naoki Ii', 'II, Naoki'],
    Sukarno: ['Sukarno', 'SUKARNO,'],
  };
  for (const [shown, names] of Object.entries(spellings)) {
    for (const name of names) assert.equal(shortenLegalName(name), shown, name);
  }
});
