import { queryBuilderOn } from './queryBuilder.js';

/** Runs `work({db, connection})` in a transaction. `connection` is for prepared statements. */
export async function inTransaction(pool, work) {
  const client = await pool.connect();
  let open = true;
  // A statement that nobody awaited must not run in the transaction of the client's next borrower.
  const query = (...statement) =>
    open ? client.query(...statement) : Promise.reject(new Error('The transaction has ended'));
  const connection = { query, release() {} };

  let broken;
  try {
    await query('begin');
    const result = await work({
      db: queryBuilderOn({ connect: async () => connection }),
      connection,
    });
    await query('commit');
    return result;
  } catch (error) {
    await query('rollback').catch((failure) => (broken = failure));
    throw error;
  } finally {
    open = false;
    client.release(broken);
  }
}
