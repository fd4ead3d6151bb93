// Search and tiles on an invented district, so that they are tested without any sample extract.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { greatCircleKm, pointParam } from '#common/geo.js';
import { GROUND_COLORS } from '#common/mapColors.js';
import { AREAS } from '../src/adapters/tiles/style.js';
import { saveFeatures } from '../src/services/places/import.js';
import { assertHas, refused, useService } from './support/suite.js';
import { colourAt, tilePathAt } from './support/tiles.js';

const LONDON = { lat: 51.5074, lng: -0.1278 };

/** A point in Newport, in steps of about 100 m. */
const at = (east, north) => ({ lat: 51.58 + north * 0.0009, lng: -3 + east * 0.00145 });
const square = (from, to) => [
  at(from, from),
  at(to, from),
  at(to, to),
  at(from, to),
  at(from, from),
];

const way = (tags, ...paths) => ({
  type: paths.length > 1 ? 'relation' : 'way',
  tags,
  point: paths[0][1],
  paths,
});
const street = (name, ...path) => way({ name, highway: 'residential' }, path);
const acrossAt = (north, name) => street(name, at(0, north), at(2, north), at(4, north));
const house = (number, name, point, postcode) => ({
  type: 'node',
  tags: { 'addr:housenumber': number, 'addr:street': name, 'addr:postcode': postcode },
  point,
});
const named = (name, tags, point) => ({ type: 'node', tags: { name, ...tags }, point });

const DISTRICT = [
  street('Commercial Street', at(2, -1), at(2, 0), at(2, 1)),
  acrossAt(0, 'Hill Street'),
  acrossAt(1, 'West 12th Street'),
  acrossAt(2, 'Parkfield Road'),
  acrossAt(3, 'Twenty-Third Avenue'),
  acrossAt(4, 'London Road'),
  house('27', 'Commercial Street', at(2.1, 0.5), 'NP20 1ST'),
  house('1', 'First Avenue', at(3, 5), 'NP20 4AA'),
  house('2', 'Second Avenue', at(4, 5), 'NP20 4AB'),
  house('12', 'Parkfield Road', at(1, 2.1)),
  house('12a', 'Parkfield Road', at(3, 2.1)),
  house('14 B', 'Parkfield Road', at(4, 2.1)),
  { type: 'node', tags: { name: 'Royal Gwent Hospital', amenity: 'hospital' }, point: at(0, 6) },
  house('12', 'Cardiff Road', at(1, 7)),
  house('3', 'Via Milano', at(1, 8)),
  house('21-25', 'Hill Street', at(3, 0.1)),
  named('Lidl', { shop: 'supermarket', 'addr:street': 'Cardiff Road' }, at(2, 7)),
  named('Cardiff Arms', { amenity: 'pub', 'addr:street': 'Cardiff Road' }, at(2, 8)),
  named('Deli Bach', { shop: 'deli', 'addr:street': 'High Street' }, at(3, 7)),
  named('Bath House', { building: 'yes', 'addr:street': 'High Street' }, at(4, 7)),
  named('Bristol Hotel', { tourism: 'hotel', 'name:cy': 'Gwesty Bryste' }, at(5, 7)),
  named('Maindee Police Station', { amenity: 'police', 'addr:street': 'Caerleon Road' }, at(6, 7)),
  house('1', 'Sea Wall', at(1, -5.1)),
  acrossAt(18, 'King Street'),
  ...Array.from({ length: 30 }, (_, number) => ({
    type: 'node',
    tags: { name: `Kingfisher ${number}`, shop: 'gift', 'addr:street': 'Hill Street' },
    point: at(number / 10, 0.1),
  })),
  way({ leisure: 'park' }, square(7, 9)),
  way(
    { natural: 'water' },
    square(10, 14).slice(0, 3),
    square(10, 14).slice(2).reverse(),
    square(11, 13),
  ),
  way({ natural: 'coastline' }, [at(-40, -5), at(0, -5), at(40, -5)]),
].map((feature, index) => ({ id: `feature/${index}`, ...feature }));

const { service, people } = await useService();
const pat = await people.passenger();
const tile = (path) => people.stranger.call('GET', path);
const statusBeforeImport = (await tile(tilePathAt(at(2, 0), 16))).status;
await saveFeatures(service.parts, [DISTRICT]);

const search = (q, near = at(0, 0)) =>
  pat.get(`/places?${new URLSearchParams({ q, near: pointParam(near) })}`);

test('finds what people type, and does not call it partial', async () => {
  const TYPED = {
    'Commercial Street': [
      'comercial street',
      'commercial stret',
      'commercialstreet',
      'commer cial st',
    ],
    '27 Commercial Street': ['27 commerical st, newprot', '27commercial street'],
    'Royal Gwent Hospital': ['royal gwent hosptal'],
    'West 12th Street': ['West Twelfth Street', 'w 12 st', 'west 12thstreet'],
    'King Street': ['king street', 'kingstreet'],
    'Twenty-Third Avenue': ['23rd ave'],
    '12a Parkfield Road': ['12 a parkfield road', 'parkfield road 12 a', '12-A park field road'],
    '14 B Parkfield Road': ['14b parkfield road'],
    '12 Cardiff Road': ['12 cardiff', '12 Cardiff Road, Newport', 'Newport, 12 Cardiff Road'],
    '23 Hill Street': ['23 hill st'],
    Lidl: ['lidl cardiff road', 'lidl newport', 'supermarket'],
    'Cardiff Arms': ['cardiff arms'],
    'Bristol Hotel': ['bristol hotel', 'gwesty bryste'],
    'Maindee Police Station': ['police station', 'maindee police station'],
    'Chepstow Station': ['chepstow station', 'station, chepstow'],
    'NP20 1ST': ['NP20 1ST', 'np201st'],
  };
  for (const [name, queries] of Object.entries(TYPED)) {
    for (const q of queries) assertHas((await search(q))[0], { name, partial: false }, q);
  }
});

test('finds the corner of two streets, but only where they meet', async () => {
  for (const q of [
    'Hill Street & Commercial Street',
    'corner of comercial st and hill st, Newport',
    'hill/commercial',
  ]) {
    const [first] = await search(q);
    assert.ok(
      !first.partial && first.name.includes(' & ') && greatCircleKm(first, at(2, 0)) < 0.005,
      q,
    );
  }
  assertHas((await search('Hill Street & Parkfield Road'))[0], {
    name: 'Hill Street',
    notFound: 'Parkfield Road',
  });
});

test('whatever is only like the typed place is partial, and says what was not found', async () => {
  const NEAREST = {
    '99 Commercial Street': ['Commercial Street', '99'],
    'Flat 2, 27 Commercial Street': ['27 Commercial Street', 'Flat 2'],
    'Flat 2/1, 27 Commercial Street': ['27 Commercial Street', 'Flat 2/1'],
    '27 Commercial Street #2': ['27 Commercial Street', '#2'],
    '22 Hill Street': ['Hill Street', '22'],
    '12 Newport Road, Cardiff': ['Cardiff', '12 Newport Road'],
    '12 newport road cardiff': ['Cardiff', '12 newport road'],
    'Cardiff, 12 Newport Road': ['Cardiff', '12 Newport Road'],
    'Via Newport 3, Milano': ['Milan', 'Via Newport 3'],
    'High Street, Bath': ['Bath', 'High Street'],
    'Lidl, Cardiff': ['Cardiff', 'Lidl'],
    'caerleon station': ['Caerleon', 'station'],
    '27 b Commercial Street': ['27 Commercial Street', 'b'],
    '27b Commercial Street': ['27 Commercial Street', '27b'],
    '27 Commercial Street, London': ['London', '27 Commercial Street'],
  };
  for (const [q, [name, notFound]] of Object.entries(NEAREST)) {
    assertHas((await search(q))[0], { name, notFound, partial: true }, q);
  }
  for (const q of [
    '12 Newport Road',
    'Newport 12th Street',
    'Hull Street',
    'NP20 2ND',
    '14 Parkfield Avenue',
  ]) {
    assert.deepEqual(
      (await search(q)).filter(({ partial }) => !partial),
      [],
      q,
    );
  }
});

test('a word that may be a street or a town gives both, and neither as exact', async () => {
  for (const q of ['lidl cardiff', 'cardiff lidl']) {
    const results = (await search(q)).map(({ name, partial }) => [name, partial]);
    assert.deepEqual(
      results,
      [
        ['Lidl', true],
        ['Cardiff', true],
      ],
      q,
    );
  }
});

test('with no position, a partial result may lie anywhere', async () => {
  const [first] = await pat.get('/places?q=99 Commercial Street');
  assertHas(first, { name: 'Commercial Street', partial: true });
});

test('a partial result lies in the typed town, or else near the searcher', async () => {
  assert.deepEqual(await search('99 Commercial Street', LONDON), []);
  assert.equal(
    (await search('99 Commercial Street, Newport, Wales', LONDON))[0].name,
    'Commercial Street',
  );
  for (const result of await search('London Road, London'))
    assert.ok(greatCircleKm(result, LONDON) < 30);
});

test('says where addresses have been imported', async () => {
  const covers = async (near) =>
    (await pat.get(`/places/coverage?near=${pointParam(near)}`)).addresses;
  assert.deepEqual([await covers(at(20, 20)), await covers(LONDON)], [true, false]);
  assert.ok(greatCircleKm((await pat.get('/places/coverage')).centre, at(0, 0)) < 1);
});

test('a tile needs no token, is sharp, may be cached, and appears with the import', async () => {
  assert.equal(statusBeforeImport, 404);
  const reply = await fetch(`${service.url}/api${tilePathAt(at(2, 0), 16)}`);
  assert.match(reply.headers.get('cache-control'), /^public, max-age=/);
  const picture = sharp(await reply.arrayBuffer());
  assertHas(await picture.metadata(), { format: 'png', width: 512, height: 512 });
  assert.ok((await picture.stats()).channels[0].min < 120, 'only a name is drawn so dark');
});

test('streets, parks, lakes, islands and the sea are drawn where they are', async () => {
  const EXPECTED = {
    street: [at(0.05, 0), '#FFFFFF'],
    land: [at(0.5, 0.5), GROUND_COLORS.land],
    park: [at(8, 8), AREAS.park],
    lake: [at(10.5, 10.5), GROUND_COLORS.water],
    island: [at(12, 12), GROUND_COLORS.land],
    shore: [at(0, -4.8), GROUND_COLORS.land],
    sea: [at(0, -5.2), GROUND_COLORS.water],
  };
  for (const [what, [point, colour]] of Object.entries(EXPECTED)) {
    assert.equal(await colourAt(service, point, 15), colour, what);
  }
});

test('there is no tile outside the import, or at silly coordinates', async () => {
  const silly = [
    '0/0/0',
    '99/1/1',
    '16/-1/2',
    '16/1.5/2',
    '16/65536/1',
    'a/b/c',
    `16/1/${'9'.repeat(400)}`,
  ];
  for (const path of [tilePathAt(LONDON, 16), ...silly.map((numbers) => `/tiles/${numbers}.png`)]) {
    await refused(tile(path), 404, 'not_found');
  }
});

test('a flood of tiles draws each block once, and leaves the database to others', async (t) => {
  const { pool } = service.parts;
  const query = pool.query.bind(pool);
  const reads = { now: 0, most: 0, all: 0 };
  t.mock.method(pool, 'query', (statement, ...rest) => {
    if (!statement.includes?.('map_shapes')) return query(statement, ...rest);
    reads.all++;
    reads.most = Math.max(reads.most, ++reads.now);
    return query(statement, ...rest).finally(() => reads.now--);
  });
  const paths = Array.from({ length: 30 }, (_, step) => [
    tilePathAt(at(2, 0), 18),
    `/tiles/18/${step * 2}/0.png`,
  ]);
  const replies = await Promise.all(
    paths.flat().map((path) => fetch(`${service.url}/api${path}`, { method: 'HEAD' })),
  );
  assert.deepEqual(
    replies.map(({ status }) => status),
    paths.flatMap(() => [200, 404]),
  );
  assert.equal(reads.all, 31);
  assert.ok(reads.most <= 2);
});

test('places that 0.2.0 imported are found after the upgrade, slips and all', async () => {
  const migration = new URL('../migrations/2027-01-07-40-streets-and-words.sql', import.meta.url);
  await service.parts.pool.query(
    `drop table map_shapes, place_words; drop function shortenings; ${await readFile(migration)}`,
  );
  assertHas((await search('27 comercial street, newprot'))[0], {
    name: '27 Commercial Street',
    partial: false,
  });
});

test('a street named only with common words is found from the next town', async () => {
  await saveFeatures(service.parts, [[{ id: 'far', ...acrossAt(400, 'Station Road') }]]);
  const person = await people.passenger();
  const [first] = await person.get(`/places?q=station road&near=${pointParam(at(0, 0))}`);
  assertHas(first, { name: 'Station Road', partial: false });
});
