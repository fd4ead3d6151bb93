// Android cannot read back a stored row of over 2 MB, and encrypting as base64 adds a third.
const MAX_BYTES = 1_200_000;

// By the first part of a query's key. These are kept first, in this order.
const ESSENTIALS = ['config', 'me', 'documents', 'vehicles', 'saved-places'];

const rankOf = ({ queryKey: [subject] }) =>
  ESSENTIALS.includes(subject) ? ESSENTIALS.indexOf(subject) : ESSENTIALS.length;

const isList = ({ state: { data } }) => Array.isArray(data?.pages ?? data);

const byNeed = (one, other) =>
  rankOf(one) - rankOf(other) ||
  isList(other) - isList(one) ||
  other.state.dataUpdatedAt - one.state.dataUpdatedAt;

function withFirstPageOnly(query) {
  const { pages, pageParams } = query.state.data ?? {};
  if (!pageParams) return query;
  const data = { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
  return { ...query, state: { ...query.state, data } };
}

/** The query cache as text that a phone can store: the wallet first, then lists, then the newest. */
export function serializeRecords({ clientState, ...stamps }) {
  let room = MAX_BYTES;
  function fits(query) {
    const size = new TextEncoder().encode(JSON.stringify(query)).length;
    if (size > room) return false;
    room -= size;
    return true;
  }
  const queries = clientState.queries.map(withFirstPageOnly).sort(byNeed).filter(fits);
  return JSON.stringify({ ...stamps, clientState: { ...clientState, queries } });
}
