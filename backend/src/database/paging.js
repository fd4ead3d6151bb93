export class Page {
  constructor(data, next = null) {
    this.data = data;
    this.next = next;
  }

  map(present) {
    return new Page(this.data.map(present), this.next);
  }
}

/** A page from rows in order, of which there are more than `limit` if another page follows. */
export const pageOf = (rows, limit) =>
  new Page(rows.slice(0, limit), rows.length > limit ? String(rows[limit - 1].seq) : null);

/** Every row of a newest-first page has a lower `seq` than this. */
export const ceilingOf = (cursor) => Number(cursor ?? Number.MAX_SAFE_INTEGER);

/** One page of a query that selects `seq`. The cursor is the last row's, so depth costs nothing. */
export async function readPage(query, { cursor, limit }, { by = 'seq', order = 'desc' } = {}) {
  const rows = await query
    .$if(Boolean(cursor), (rest) => rest.where(by, order === 'desc' ? '<' : '>', Number(cursor)))
    .orderBy(by, order)
    .limit(limit + 1)
    .execute();
  return pageOf(rows, limit);
}

// Few enough that presenting one batch keeps no other request waiting.
const BATCH_ROWS = 100;

/** Every row of such a query, oldest first, a batch at a time. No connection is held in between. */
export async function* inBatches(query, { by } = {}) {
  let cursor;
  do {
    const page = await readPage(query, { cursor, limit: BATCH_ROWS }, { by, order: 'asc' });
    if (page.data.length) yield page.data;
    cursor = page.next;
  } while (cursor);
}
