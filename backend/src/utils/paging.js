export class Page {
  constructor(data, next = null) {
    this.data = data;
    this.next = next;
  }

  map(present) {
    return new Page(this.data.map(present), this.next);
  }
}

/** One page of a query that selects `seq`. The cursor is the last row's, so depth costs nothing. */
export async function readPage(query, { cursor, limit }, { by = 'seq', order = 'desc' } = {}) {
  const rows = await query
    .$if(Boolean(cursor), (rest) => rest.where(by, order === 'desc' ? '<' : '>', Number(cursor)))
    .orderBy(by, order)
    .limit(limit + 1)
    .execute();
  return new Page(rows.slice(0, limit), rows.length > limit ? String(rows[limit - 1].seq) : null);
}
