import { ApiError } from './apiError';
import { writeOnce } from './writeOnce';

jest.mock('./ids', () => ({ newId: require('node:crypto').randomUUID }));
jest.useFakeTimers();

const ALL = Infinity;
const bodies = new Map();
let made;

/** Writes to a server that honours keys, loses `lost` of its replies, and gives the outcome. */
async function write(request, body, lost = 0, isOver) {
  const [method, path] = request.split(' ');
  const outcome = writeOnce({ method, path, isOver }, async (key) => {
    if (!bodies.has(key)) {
      bodies.set(key, body);
      made.push(body);
    }
    if (lost-- > 0) throw new ApiError({ code: 'unreachable' });
    if (bodies.get(key) !== body) throw new ApiError({ code: 'idempotency_key_reused' }, 409);
    return 'done';
  }).catch((error) => (error.unsure ? 'unsure' : error.code));
  await jest.runAllTimersAsync();
  return outcome;
}

beforeEach(() => (made = []));

test('a write is made once however many replies are lost, and again when it is meant again', async () => {
  expect(await write('post /fleets', 'A', 2)).toBe('done');
  expect(await write('post /fleets', 'B', ALL)).toBe('unsure');
  await write('put /me/offer', 'online');
  expect(await write('post /fleets', 'B')).toBe('done');
  await write('post /fleets', 'B');
  expect(made).toEqual(['A', 'B', 'online', 'B']);
});

test('after a doubt, an edited creation is held back once, and an edited change is made', async () => {
  await write('post /vehicles', 'red', ALL);
  expect(await write('post /vehicles', 'blue')).toBe('earlier_try_arrived');
  await write('patch /me', 'Ann', ALL);
  expect(await write('patch /me', 'Anne')).toBe('done');
  expect(await write('post /vehicles', 'green')).toBe('done');
  expect(made).toEqual(['red', 'Ann', 'Anne', 'green']);
});

test('a doubtful booking is made anew only once the ride that it made has ended', async () => {
  const book = (driver, lost, ended) => write('post /rides', driver, lost, () => ended);
  await book('Dana', ALL);
  expect(await book('Dana', 0, false)).toBe('done');
  expect(await book('Eli', 1, true)).toBe('done');
  expect(made).toEqual(['Dana', 'Eli']);

  await book('Fay', ALL);
  await book('Fay', 0, true);
  await book('Gus', ALL);
  expect(await book('Hal', 0, true)).toBe('done');
  expect(made.slice(2)).toEqual(['Fay', 'Fay', 'Gus', 'Hal']);
});

test.each([
  ['put /users/1/suspend', 'put /users/1/reinstate'],
  ['post /saved-places', 'delete /saved-places/1'],
])('a doubtful %s is made anew after %s, or an hour later', async (doing, undoing) => {
  await write(doing, 'do', ALL);
  await write(undoing, 'undo');
  await write(doing, 'do', ALL);
  jest.advanceTimersByTime(3_600_000);
  await write(doing, 'do');
  expect(made).toEqual(['do', 'undo', 'do', 'do']);
});
