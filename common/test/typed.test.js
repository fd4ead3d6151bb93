import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amount, choice, contact, line, paragraph } from '../schemas/fields.js';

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
