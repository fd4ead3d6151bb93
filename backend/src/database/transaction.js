import { queryBuilderOn } from './queryBuilder.js';

const ignore = () => {};

/** A pool's `query` on one connection, whose statements run in the order that they are given. */
function inOrder(client) {
  if (client.pipeline) return (...statement) => client.query(...statement);
  let previous = Promise.resolve();
  return (...statement) => {
    const result = previous.then(() => client.query(...statement));
    previous = result.catch(ignore);
    return result;
  };
}

/**
 * Runs `work({db, connection, sendAhead})` in a transaction. A prepared statement leaves as soon as it
 * is called, so one whose result is not needed yet can be handed to `sendAhead` and not awaited.
 * It then shares a round trip with what follows, and if it fails, so does the transaction.
 */
export async function inTransaction(pool, work) {
  const client = await pool.connect();
  const send = inOrder(client);
  let open = true;
  const query = (...statement) =>
    open ? send(...statement) : Promise.reject(new Error('The transaction has ended'));
  const connection = { query, release: ignore };
  const db = queryBuilderOn({ connect: async () => connection });

  const sentAhead = [];
  function sendAhead(result) {
    sentAhead.push(result);
    result.catch(ignore);
    return result;
  }

  let broken;
  try {
    sendAhead(query('begin'));
    const result = await work({ db, connection, sendAhead });
    open = false;
    // After a failed statement, PostgreSQL answers a commit by rolling back.
    await Promise.all([...sentAhead, send('commit')]);
    return result;
  } catch (error) {
    open = false;
    broken = await send('rollback').then(ignore, (failure) => failure);
    // Whatever follows a failed statement fails too, so the earliest failure is the cause.
    for (const result of sentAhead) await result;
    throw error;
  } finally {
    client.release(broken);
  }
}
