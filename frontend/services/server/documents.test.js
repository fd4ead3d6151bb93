import { mockPhone } from '../../test/phone';
import { recordFor } from './documents';
import { openDraft } from '../storage/drafts';

const DETAILS = { type: 'licence', issuer: 'DVLA' };
const STUB = { data: { id: 'd1', status: 'pending', fileKeys: [] } };

const routes = () => mockPhone.requests.map(({ route }) => route);
const keys = () => mockPhone.requests.flatMap(({ headers }) => headers['Idempotency-Key'] ?? []);

test('a lost reply is asked for again with the same key, even after a restart', async () => {
  mockPhone.replies['POST /documents'] = { failure: 'ERR_NETWORK' };
  await expect(recordFor(DETAILS, await openDraft('lost'))).rejects.toThrow();
  mockPhone.replies['POST /documents'] = STUB;
  await recordFor(DETAILS, await openDraft('lost'));
  expect(keys()).toEqual([keys()[0], keys()[0]]);
});

test('details corrected after a failed upload replace the first record', async () => {
  Object.assign(mockPhone.replies, { 'POST /documents': STUB, 'GET /documents/d1': STUB });
  const draft = await openDraft('corrected');
  await recordFor(DETAILS, draft);
  await recordFor({ ...DETAILS, issuer: 'DVA' }, draft);

  expect(routes()).toEqual([
    'POST /documents',
    'GET /documents/d1',
    'PUT /documents/d1/archive',
    'POST /documents',
  ]);
  expect(new Set(keys()).size).toBe(2);
});
