import '../../test/phone';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { persistOptions, queryClient } from '../server/queryClient';

const WALLET = ['documents', {}, 'all'];
const HISTORY = ['rides', {}, 'pages'];
const DOCUMENTS = [{ id: 'd1', type: 'licence' }];

afterEach(() => queryClient.clear());

test('after 2,000 rides, the wallet and the newest rides still open from the disk', async () => {
  const rides = Array.from({ length: 2000 }, (_, id) => ({ id, note: 'Ż'.repeat(1000) }));
  const starts = Array.from({ length: 40 }, (_, page) => page * 50);
  const pages = starts.map((start) => ({ data: rides.slice(start, start + 50), next: start + 50 }));
  queryClient.setDefaultOptions({ queries: { meta: { keep: true }, gcTime: Infinity } });
  queryClient.setQueryData(WALLET, DOCUMENTS, { updatedAt: 1 });
  queryClient.setQueryData(HISTORY, { pages, pageParams: starts }, { updatedAt: 1 });
  for (const ride of rides) {
    queryClient.setQueryData(['rides', ride.id, {}], ride, { updatedAt: 2 + ride.id });
  }

  await persistQueryClientSave({ queryClient, ...persistOptions });
  queryClient.clear();
  await persistQueryClientRestore({ queryClient, ...persistOptions });

  expect(queryClient.getQueryData(WALLET)).toEqual(DOCUMENTS);
  expect(queryClient.getQueryData(HISTORY)).toEqual({ pages: [pages[0]], pageParams: [0] });
  expect(queryClient.getQueryData(['rides', 1999, {}])).toEqual(rides[1999]);
  expect(queryClient.getQueryData(['rides', 0, {}])).toBeUndefined();
});
