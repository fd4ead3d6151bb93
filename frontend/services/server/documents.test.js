import '../../test/phone';
import { openDraft } from '../storage/drafts';
import { api } from './api';
import { sendAsNew, sendDocument } from './documents';

const form = (issuer, ...uris) => ({
  type: 'licence',
  issuer,
  photos: uris.map((uri) => ({ uri })),
});

/** A server in miniature, whose write number `failing` is lost on the way there or back. */
function serverLosing(failing, direction) {
  const documents = [];
  const replies = new Map();
  const documentAt = (path) => documents[path.split('/')[2] - 1];
  const copy = (value) => JSON.parse(JSON.stringify(value));
  let writes = 0;

  const writer =
    (change) =>
    async (path, body, { idempotencyKey = path } = {}) => {
      const fails = ++writes === failing;
      if (fails && direction === 'there') throw new Error('Lost');
      if (!replies.has(idempotencyKey)) replies.set(idempotencyKey, copy(change(path, body)));
      if (fails) throw new Error('Lost');
      return replies.get(idempotencyKey);
    };

  jest.spyOn(api, 'get').mockImplementation(async (path) => copy(documentAt(path)));
  jest.spyOn(api, 'post').mockImplementation(
    writer((_path, details) => {
      documents.push({ id: documents.length + 1, status: 'pending', fileKeys: [], ...details });
      return documents.at(-1);
    }),
  );
  const change = (path, body) =>
    Object.assign(documentAt(path), body, path.endsWith('archive') && { status: 'archived' });
  jest.spyOn(api, 'put').mockImplementation(writer(change));
  const upload = writer((path, { files }) => {
    documentAt(path).fileKeys.push(...files.map(({ uri }) => uri));
    return documentAt(path);
  });

  const draftName = expect.getState().currentTestName;
  return {
    draftName,
    // The draft is opened afresh each time, as it would be after a restart.
    send: async (values) => sendDocument(values, await openDraft(draftName), upload),
    held: () => documents.map(({ status, issuer, fileKeys }) => [status, issuer, ...fileKeys]),
  };
}

afterEach(() => jest.restoreAllMocks());

const FIRST = form('DVLA', 'front');
const RETRIES = {
  unchanged: FIRST,
  'with another photo': form('DVLA', 'front', 'back'),
  'with an edit': form('DVA', 'front'),
  'with the photo retaken': form('DVLA', 'retaken'),
};
const [DETAILS, PHOTOS] = [1, 2];
const everyRetry = (...loss) => Object.keys(RETRIES).map((retry) => [...loss, retry]);

test.each([
  ...everyRetry(DETAILS, 'there'),
  ...everyRetry(DETAILS, 'back'),
  ...everyRetry(PHOTOS, 'there'),
  ...everyRetry(PHOTOS, 'back').slice(0, 2),
])('write %i is lost on the way %s and retried %s: one document', async (write, way, retry) => {
  const { send, held } = serverLosing(write, way);
  await expect(send(FIRST)).rejects.toThrow('Lost');
  await send(RETRIES[retry]);
  const { issuer, photos } = RETRIES[retry];
  expect(held()).toEqual([['pending', issuer, ...photos.map(({ uri }) => uri)]]);
});

test.each([
  ['with an edit', 1, 'archived'],
  ['with the photo retaken', null, 'pending'],
])('a version in review is not replaced unasked by one %s', async (retry, replaces, status) => {
  const { send, held, draftName } = serverLosing(PHOTOS, 'back');
  await expect(send(FIRST)).rejects.toThrow('Lost');
  await expect(send(RETRIES[retry])).rejects.toMatchObject({ earlier: { id: 1 } });
  expect(held()).toEqual([['pending', 'DVLA', 'front']]);

  await sendAsNew(await openDraft(draftName), replaces);
  await send(RETRIES[retry]);
  const { issuer, photos } = RETRIES[retry];
  expect(held()).toEqual([
    [status, 'DVLA', 'front'],
    ['pending', issuer, photos[0].uri],
  ]);
});
