import fc from 'fast-check';
import { PHOTO } from '../support/people.js';

const TEXTS = [
  ...['', ' ', '\0', 'a\0b', '\ud800', 'x\udc00', '\u202e', '\u0301', '\ufeff', '\r\n', '\u2028'],
  ...['%', '_', '\\', "'", '"', '{}', '$1', '${path}', '\\u0000', 'a & !b:*', '(', '...', '-'],
  ...['__proto__', 'constructor', 'toString', 'null', 'undefined', 'true', 'NaN', 'Infinity'],
  ...['-0', '00', '1e3', '1e999', '0x10', '١٢٣', '½', '1,2,3', '2147483648', '9'.repeat(30)],
  ...['0,0', '90,180', '-90,-180', '89,1e-321', '91,0', ',', 'NaN,NaN', '0.00001', '.'],
  ...['0000-01-01', '1900-02-29', '9999-12-31', '2999-12-31', '2030-3-1', '2030-03-12T25:00Z'],
  ...['+01:00', '-23:59', 'Etc/GMT+12', 'EST', 'europe/london', 'Factory', 'local', 'UTC+3'],
  ...['@', 'a@b.c', 'İ@ß.中国', `${'a'.repeat(240)}@example.com`, '+', '+0', '+1 (800) FLOWERS'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  ...['ß'.repeat(16), 'ﷺ'.repeat(40), '😀'.repeat(500), 'a '.repeat(50), 'a'.repeat(3000)],
];
const NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308, 5e-324, 1e-7];
const SHAPES = [null, true, [], [[]], [null], ['a', 1], {}, { length: 1 }, { toString: 1 }];

export const WORST_VALUES = ['a\0b\ud800 with more words', 1e308, [[]]];
export const ALL_VALUES = [...WORST_VALUES, ...TEXTS, ...NUMBERS, ...SHAPES];

export const awkwardValue = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(...TEXTS) },
  { weight: 2, arbitrary: fc.constantFrom(...NUMBERS) },
  { weight: 2, arbitrary: fc.constantFrom(...SHAPES) },
  { weight: 2, arbitrary: fc.string({ unit: 'binary' }) },
  { weight: 1, arbitrary: fc.string({ unit: 'grapheme', size: 'medium' }) },
  { weight: 1, arbitrary: fc.double() },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
);

export const awkwardId = fc.oneof(
  fc.uuid(),
  fc.constantFrom('1', 'null', '%00', '%', '%ED%A0%80', '..%2F..', 'a'.repeat(3000)),
);

export const awkwardQueryText = fc.constantFrom(
  ...['%', 'q=%00', 'q=%ED%A0%80', 'q=a&q=b', 'q[a]=1', 'limit[]=1', 'cursor=1&cursor=2'],
  ...['pickup=1,1&pickup=2,2', 'near=1,1&near=2,2', 'seats=1&seats=2', '__proto__=1', 'id=1'],
);

/** The bytes with one changed, or cut short. */
export const damaged = (bytes) =>
  fc
    .tuple(fc.nat(Math.max(0, bytes.length - 1)), fc.option(fc.nat(255), { freq: 2 }))
    .map(([at, byte]) =>
      byte === null ? bytes.subarray(0, at) : Buffer.from(bytes).fill(byte, at, at + 1),
    );

export const awkwardPhoto = damaged(PHOTO);

const headerText = fc.string({
  unit: fc
    .integer({ min: 0x20, max: 0xff })
    .map((code) => String.fromCharCode(code === 0x7f ? 9 : code)),
});
const header = (name, ...values) =>
  fc.record({ [name]: fc.oneof(fc.constantFrom(...values), headerText) });

export const awkwardHeader = fc.oneof(
  header('idempotency-key', '', 'k'.repeat(200), 'k'.repeat(201)),
  header('authorization', 'Bearer', 'Bearer a.b.c', 'Bearer e30.bnVsbA.', 'Basic e30='),
  header('content-encoding', 'gzip', 'br', 'deflate', 'identity'),
  header('x-forwarded-for', '', 'unknown', '::1, ,'),
  header('range', 'bytes=9999999-', 'bytes=0-0'),
  header('if-none-match', '*'),
  header(
    'content-type',
    ...['application/json', 'application/json; charset=utf-16', 'application/json; charset=x'],
    ...['multipart/form-data', 'multipart/form-data; boundary=x', 'text/plain', ';'],
  ),
);
