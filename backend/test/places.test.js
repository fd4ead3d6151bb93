import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import fc from 'fast-check';
import { greatCircleKm, pointParam } from '#common/geo.js';
import { createPeople } from './support/people.js';
import { startService } from './support/service.js';
import { assertHas, fieldOf, meet, north } from './support/suite.js';

const LONDON = { lat: 51.5074, lng: -0.1278 };
const BERLIN = { lat: 52.52, lng: 13.4 };
const NEW_YORK = { lat: 40.73, lng: -73.99 };
const LEEDS = { lat: 53.8, lng: -1.55 };
const CHICAGO = { lat: 41.8781, lng: -87.6298 };

let service, people, pat;
before(async () => {
  service = await startService();
  people = createPeople(service);
  pat = await people.passenger();
});
after(() => service.stop());

const search = (q, near = LONDON, person = pat) =>
  person.get(`/places?${new URLSearchParams({ q, near: near ? pointParam(near) : '' })}`);

describe('the first result, with nothing imported', () => {
  const TYPED_IN_LONDON = {
    'London Victoria Station': ['victoria', 'VICTORIA ', 'victoria station', 'victor'],
    'London Kings Cross Station': ['kings cross', "King's Cross", 'cross kings', 'kings x', 'kgx'],
    'London St Pancras International': ['st pancras', 'St. Pancras', 'saint pancras', 'pancr'],
    'London Heathrow Airport': ['heathrow', 'lhr', 'heathrow airport', 'heathr'],
    'Heathrow Terminal 5 Station': ['heathrow terminal 5', 'heathrow t5'],
    'John F Kennedy International Airport': ['JFK', 'jfk airport', 'new york airport jfk'],
    'London, England': ['london', 'lon', 'london uk', '10 Downing Street, London SW1A 2AA'],
    'London Paddington Station': ['padington', 'paddingotn', 'padding ton', 'baddington station'],
    'La Guardia Airport': ['LaGuardia Airport'],
    'Seven Sisters Station': ['7 sisters station', 'sevensisters station'],
    'Manchester, England': ['manchester'],
    'Edinburgh, Scotland': ['edinburgh', 'edinbrugh'],
    'Łódź, ': ['lodz', 'ŁÓDŹ', 'Łódź'.normalize('NFD')],
    'Munich, Bavaria': ['munich', 'munchen', 'München', 'muenchen', 'münchen deutschland'],
    'Munich Airport': ['muc', 'flughafen münchen'],
    'Köln, ': ['koln', 'koeln', 'cologne'],
    "L'Aquila, ": ['l’aquila', 'l aquila', 'laquila'],
    'Stoke-on-Trent, England': ['stoke on trent'],
    'Paris, Île-de-France': ['paris'],
    'Paris, Texas': ['paris tx', 'Paris, Texas'],
    'Springfield, Illinois': ['springfield il', 'Springfield, IL, USA'],
    'Washington, District of Columbia': ['washington dc', 'Washington, D.C.'],
    'New York City': ['new york', 'nyc'],
    'Fort Lauderdale, Florida': ['ft lauderdale'],
    '90210, Beverly Hills': ['90210', '90210-1234', '９０２１０', 'beverly hills 90210'],
    '62704, Springfield': ['123 Main St, Springfield, IL 62704'],
  };
  for (const [expected, queries] of Object.entries(TYPED_IN_LONDON)) {
    test(expected, async () => {
      for (const q of queries) {
        const [first] = await search(q);
        assert.ok(first?.addressText.startsWith(expected), `"${q}" gave ${first?.addressText}`);
      }
    });
  }
});

test('a result has a kind, a position and an address that starts with its name', async () => {
  const [station] = await search('victoria');
  assert.deepEqual(Object.keys(station), [
    'name',
    'addressText',
    'lat',
    'lng',
    'kind',
    'countryCode',
    'partial',
    'notFound',
  ]);
  assertHas(station, { kind: 'station', countryCode: 'GB', partial: false, notFound: null });
  assert.ok(greatCircleKm(station, { lat: 51.4952, lng: -0.1441 }) < 0.3);
  const results = await search('s');
  assert.equal(results.length, 10);
  for (const { name, addressText } of results) assert.ok(addressText.startsWith(name));
});

test('an address that is not on the map gives its town, and says what was not found', async () => {
  const cases = [
    ['Friedrichstraße 43, 10117 Berlin', BERLIN, 'Berlin', 'Friedrichstraße 43 10117'],
    ['14 Harrogate Road, Leeds', LEEDS, 'Leeds', '14 Harrogate Road'],
    ['14 Harrogate Road Leeds', LONDON, 'Leeds', '14 Harrogate Road'],
    ['Leeds, 14 Harrogate Road', null, 'Leeds', '14 Harrogate Road'],
  ];
  for (const [q, near, name, notFound] of cases) {
    const results = await search(q, near);
    assert.equal(results.length, 1, q);
    assertHas(results[0], { name, notFound, partial: true }, q);
  }
});

test('a name that is not on the map is not passed off as a distant one like it', async () => {
  assert.deepEqual(await search('Alexanderplatz', BERLIN), []);
  assert.deepEqual(await search('Wall Street', NEW_YORK), []);
  assert.deepEqual(await search('14 Harrogate Road', LEEDS), []);
  assert.deepEqual(await pat.get('/places/coverage'), { addresses: false });
});

test('further than any trip, only a place that was named in full is shown', async () => {
  const unheardOf = [
    ['penn station', NEW_YORK],
    ['Roundhay Park Gates', LEEDS],
    ['kennedy new york', LONDON],
  ];
  for (const [q, near] of unheardOf) {
    for (const place of await search(q, near))
      assert.ok(greatCircleKm(near, place) <= 500, `"${q}" gave ${place.addressText}`);
  }
  assert.match((await search('kennedy new york', NEW_YORK))[0].name, /^John F Kennedy/);
});

test('a kind of place means the nearest of that kind', async () => {
  const asked = { station: ['station', 'Train Station', 'nearest stn'], airport: ['airport'] };
  for (const [kind, queries] of Object.entries(asked)) {
    for (const q of queries) {
      const [first, second] = await search(q, LEEDS);
      assert.match(first.name, /^Leeds (Station|Bradford Airport)$/, q);
      assert.deepEqual([first.kind, second.kind], [kind, kind], q);
      assert.ok(greatCircleKm(LEEDS, first) < greatCircleKm(LEEDS, second), q);
    }
  }
  assert.equal((await search('airport', NEW_YORK))[0].name, 'La Guardia Airport');
  assert.ok((await search('station', NEW_YORK)).every(({ kind }) => kind !== 'town'));
});

test('pasted coordinates give that very point', async () => {
  const pasted = [
    '51.5,-0.12',
    '(51.50, −0.120)',
    '51,5 -0,12',
    '51.5° N, 0.12° W',
    `51°30'00.0"N 0°07'12.0"W`,
    'geo:51.5,-0.12',
    'https://maps.example.com/@51.5,-0.12,17z',
  ];
  for (const q of pasted) {
    const [first] = await search(q, BERLIN);
    assertHas(first, { lat: 51.5, lng: -0.12, countryCode: 'GB', partial: false }, q);
  }
  for (const q of ['91.5, 0.12', '12 14']) assert.deepEqual(await search(q), [], q);
});

test('a deleted place goes back to its position', async () => {
  const owner = await people.passenger();
  const labels = ['Home', 'Work', 'Gym'];
  for (const label of labels) await owner.post('/saved-places', { label, location: LONDON });
  const [, work] = await owner.get('/saved-places');
  await owner.call('DELETE', `/saved-places/${work.id}`);
  await owner.post('/saved-places', work);
  assert.deepEqual(fieldOf(await owner.get('/saved-places'), 'label'), labels);
});

test('recent destinations keep apart two pins with one name', async () => {
  const { trip, driver, rider } = await meet(people);
  const pins = [0, 0.4, 0].map((km) => ({ ...north(trip.dropoff, km), addressText: 'Near Elm' }));
  for (const dropoff of pins) await people.ride(rider, driver, 'completed', { ...trip, dropoff });
  assert.deepEqual(await rider.get('/places/recent'), pins.slice(0, 2));
});

test('namesakes sort by the position given, or else by the country of the account', async () => {
  assert.match((await search('springfield', CHICAGO))[0].addressText, /Illinois/);
  assert.equal((await search('laguardia', NEW_YORK))[0].kind, 'airport');
  const american = await people.passenger({ countryCode: 'US' });
  assert.match((await search('birmingham', null, american))[0].addressText, /Alabama/);
  assert.match((await search('birmingham', null))[0].addressText, /England/);
});

test('saved places come first, by label or address, and only for their owner', async () => {
  const owner = await people.passenger();
  const location = { lat: 53.48, lng: -2.24 };
  const addressText = '4 Victoria Road, Manchester';
  await owner.post('/saved-places', { label: 'Mum’s café', location, addressText });
  for (const q of ['mums cafe', 'mu', 'victoria', 'victoria rd']) {
    const [first] = await search(q, LONDON, owner);
    assertHas(first, {
      partial: false,
      name: 'Mum’s café',
      addressText,
      ...location,
      kind: 'saved',
    });
  }
  assert.ok((await search('victoria')).every(({ kind }) => kind !== 'saved'));
});

test('with no text, places come nearest first', async () => {
  const pin = { lat: 51.531, lng: -0.1229 };
  const results = await search('', pin);
  const distances = results.map((place) => greatCircleKm(pin, place));
  assert.match(results[0].name, /King'?s Cross/);
  assert.deepEqual(
    distances,
    distances.toSorted((one, other) => one - other),
  );
  assert.deepEqual(await search('', null), []);
});

test('a radius gives the most notable places within it, spread apart', async () => {
  for (const radiusKm of [8, 100, 1500]) {
    const labels = await pat.get(`/places?near=${pointParam(LONDON)}&radiusKm=${radiusKm}`);
    assert.equal(labels[0].name, 'London');
    assert.ok(labels.length >= 20 && labels.length <= 30, `${labels.length} in ${radiusKm} km`);
    for (const label of labels) {
      assert.ok(greatCircleKm(LONDON, label) <= radiusKm);
      assert.equal(labels.filter((other) => greatCircleKm(label, other) < radiusKm / 10).length, 1);
    }
  }
});

test('bad input is refused with its cause', async () => {
  const refusals = {
    'q=a&near=91,0': /near must be LAT,LNG/,
    'near=0,0&radiusKm=-1': /radiusKm must be/,
    'near=0,0&radiusKm=wide': /radiusKm must be/,
    'q=a&q=b': /Search must be text/,
    [`q=${'a'.repeat(201)}`]: /at most 200 characters/,
  };
  for (const [query, cause] of Object.entries(refusals)) {
    const { status, error } = await pat.call('GET', `/places?${query}`);
    assert.equal(status, 400);
    assert.match(error.message, cause);
  }
  assert.equal((await people.stranger.call('GET', '/places?q=london')).status, 401);
});

test('any text from anywhere is searched as text', async () => {
  for (const q of ['zzzzqqqq', '%', "' & | ! ( :*", '\\', '🚕']) {
    assert.deepEqual(await search(q), []);
  }
  const text = fc.oneof(...['grapheme', 'grapheme-ascii'].map((unit) => fc.string({ unit })));
  const degrees = (bound) => fc.double({ min: -bound, max: bound, noNaN: true });
  const near = fc.record({ lat: degrees(90), lng: degrees(180) });
  await fc.assert(
    fc.asyncProperty(text, near, async (q, point) => (await search(q, point)).length <= 10),
    { seed: 7, numRuns: 150 },
  );
});
