import assert from 'node:assert/strict';

export const REVOKED = 'The issuer has no such record.';

/** Gives a call that revokes a document or a submission as this member of staff. */
export const revoker =
  (staff) =>
  ({ id }) =>
    staff.call('PUT', `/reviews/${id}/revoke`, { reason: REVOKED });

const cellsOf = (line) =>
  [...`${line},`.matchAll(/(?:"((?:[^"]|"")*)"|([^,"]*)),/gy)].map(
    ([, quoted, plain]) => plain ?? quoted.replaceAll('""', '"'),
  );

/** The rows of the ride records, by ride id, each as an object with the header's names. */
export async function readRideRecords(admin, from, to) {
  const { body, headers } = await admin.call('GET', `/ride-records?from=${from}&to=${to}`);
  assert.equal(headers.get('content-type'), 'text/csv; charset=utf-8');
  const text = body.toString();
  assert.equal(text[0], '\ufeff', 'a spreadsheet needs the mark to read accents');
  const [names, ...rows] = text.trim().split('\r\n').map(cellsOf);
  const recordOf = (cells) => Object.fromEntries(names.map((name, index) => [name, cells[index]]));
  const records = new Map(rows.map((cells) => [cells[0], recordOf(cells)]));
  assert.equal(records.size, rows.length, 'no ride is listed twice');
  return records;
}
