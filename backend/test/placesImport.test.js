import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { greatCircleKm, pointParam } from '#common/geo.js';
import { GROUND_COLORS } from '#common/mapColors.js';
import { importExtract } from '../src/services/places/import.js';
import { extractOf } from './support/extracts.js';
import { createPeople } from './support/people.js';
import { makeQueries, runQueries } from './support/placeQueries.js';
import { startService } from './support/service.js';
import { colourAt } from './support/tiles.js';

const here = (relative) => fileURLToPath(new URL(relative, import.meta.url));
const SAMPLES = here('../../../shared/samples/osm');
const NEWPORT_FILE = path.join(SAMPLES, 'newport-2023-06-13.osm.pbf');
const BERLIN_FILE = path.join(SAMPLES, 'miraustr.osm.pbf');
const skip = !existsSync(SAMPLES) && 'There are no sample extracts in ../shared/samples/osm.';

const COMMERCIAL_STREET_27 = { lat: 51.58656, lng: -2.99515 };
const WITTESTRASSE_16 = { lat: 52.57758, lng: 13.30649 };
const NEWPORT = { lat: 51.59, lng: -3 };
const BERLIN = { lat: 52.52, lng: 13.4 };

describe('search after an import', { skip }, () => {
  let service, pat;
  before(async () => {
    service = await startService();
    pat = await createPeople(service).passenger();
    await importExtract(service.parts, NEWPORT_FILE);
    await importExtract(service.parts, BERLIN_FILE);
    await importExtract(service.parts, path.join(SAMPLES, 'indirect-addresses.osm.pbf'));
  });
  after(() => service.stop());

  const search = (q, near) =>
    pat.get(`/places?${new URLSearchParams({ q, near: near ? pointParam(near) : '' })}`);

  async function assertFinds(address, point, queries, near) {
    for (const q of queries) {
      const [first] = await search(q, near);
      assert.ok(first?.addressText.startsWith(address), `"${q}" gave ${first?.addressText}`);
      assert.ok(greatCircleKm(first, point) < 0.03, `"${q}" is in the wrong place`);
    }
  }

  test('finds a British address however it is typed, from near, far or nowhere', async () => {
    const queries = [
      '27 commercial st',
      'Commercial Street 27',
      '27 COMMERCIAL ST., NEWPORT',
      '27 Commercial St, Newport NP20 1HJ',
      '27 commercial street np201hj',
      '27 Commercial Street, Newport, Gwent, NP99 9ZZ',
    ];
    for (const near of [NEWPORT, BERLIN, null]) {
      await assertFinds('27 Commercial Street, Newport', COMMERCIAL_STREET_27, queries, near);
    }
    await assertFinds(
      '27 Commercial Street',
      COMMERCIAL_STREET_27,
      ['27 comm', 'Flat 2, 27 Commercial Street'],
      NEWPORT,
    );
  });

  test('finds a German address however it is typed', async () => {
    const queries = ['Wittestr. 16', 'wittestrasse 16', '16 Witte Straße', 'wittestr16'];
    queries.push('Wittestraße 16, 13509 Berlin', 'wittestr 16 berlin deutschland');
    await assertFinds('Wittestraße 16, 13509 Berlin', WITTESTRASSE_16, queries, BERLIN);
  });

  test('field case: finds houses that are mapped indirectly, and other names', async () => {
    const HOUSES = [
      ['36 rue des Tisserands', '36 Rue des Tisserands', 50.6301, 3.0605],
      ['20 Larkspur Road', '20 Larkspur Road', 53.8001, -1.5491],
      ['13 Larkspur Road', '13 Larkspur Road', 53.7999, -1.5495],
      ['200 Larkspur Road #2', '200 Larkspur Road', 53.8001, -1.54],
      ['Flat 2/1, 200 Larkspur Road', '200 Larkspur Road', 53.8001, -1.54],
      ['Kvarngatan 4', 'Myllykatu 4', 60.4501, 22.2605],
      ['Ippokratous 18', 'Ιπποκράτους 18', 37.9801, 23.7305],
    ];
    for (const [q, address, lat, lng] of HOUSES)
      await assertFinds(address, { lat, lng }, [q], { lat, lng });
    assert.equal((await search('Ysbyty Brenhinol Gwent', NEWPORT))[0].name, 'Royal Gwent Hospital');
  });

  test('finds streets, named places and postcodes, and keeps towns in view', async () => {
    const leading = {
      'commercial st': ['street', 'Commercial Street'],
      '9999 commercial st': ['street', 'Commercial Street'],
      'royal gwent': ['place', 'Royal Gwent Hospital'],
      np202ub: ['postcode', 'NP20 2UB'],
      newport: ['town', 'Newport'],
      cardiff: ['town', 'Cardiff'],
      london: ['street', 'London Street'],
    };
    for (const [q, expected] of Object.entries(leading)) {
      const [first] = await search(q, NEWPORT);
      assert.deepEqual([first.kind, first.name], expected, q);
    }
    assert.equal((await search('london', NEWPORT))[1].name, 'London');
    const results = await search('commercial street', NEWPORT);
    assert.equal(results.filter(({ name }) => name === 'Commercial Street').length, 1);
  });

  test('at least 95% of mangled queries are right first time, and none is wrong unmarked', async () => {
    const outcomes = await runQueries(
      await makeQueries(service.parts, { seed: 1, perKind: 30 }),
      search,
    );
    const findable = outcomes.filter(({ wanted }) => wanted);
    assert.ok(findable.length >= 300);
    assert.ok(
      findable.filter(({ verdict }) => verdict === 'right').length >= 0.95 * findable.length,
    );
    assert.deepEqual(
      outcomes.filter(({ verdict }) => verdict === 'unmarked'),
      [],
    );
  });

  test('the estuary is water, and the suburbs beside its one mapped bank are not', async () => {
    assert.equal(await colourAt(service, { lat: 51.525, lng: -2.97 }, 15), GROUND_COLORS.water);
    assert.notEqual(await colourAt(service, { lat: 51.588, lng: -2.94 }, 15), GROUND_COLORS.water);
  });

  test('names a pin by its address, and labels a close map with streets', async () => {
    assert.match((await search('', COMMERCIAL_STREET_27))[0].addressText, /27 Commercial Street/);
    const labels = await pat.get(`/places?near=${pointParam(NEWPORT)}&radiusKm=0.5`);
    assert.ok(labels.some(({ kind }) => kind === 'street'));
    assert.ok(labels.every(({ kind }) => kind !== 'address'));
  });

  test('a repeat changes nothing, and neither does a broken file', async () => {
    const contents = () =>
      service.sql(
        `select md5(string_agg(key || entry::text, '' order by key)) from imported_places`,
      );
    const earlier = await contents();
    await Promise.all([1, 2].map(() => importExtract(service.parts, BERLIN_FILE)));

    const whole = await readFile(BERLIN_FILE);
    const broken = {
      'cut short': whole.subarray(0, whole.length - 100),
      damaged: Buffer.from(whole).fill(7, 100_000, 101_000),
    };
    for (const [cause, bytes] of Object.entries(broken)) {
      const file = path.join(service.dataDir, 'broken.osm.pbf');
      await writeFile(file, bytes);
      await assert.rejects(importExtract(service.parts, file), new RegExp(cause));
    }
    assert.deepEqual(await contents(), earlier);
  });
});

describe('the import command', () => {
  let service;
  before(async () => (service = await startService({ env: { DATABASE_URL: '' } })));
  after(() => service.stop());

  const runImport = (files, DATABASE_URL = '') =>
    new Promise((resolve) => {
      const env = { ...process.env, DATABASE_URL, DATA_DIR: service.dataDir };
      execFile(
        process.execPath,
        [here('../importPlaces.js'), ...files],
        { env },
        (error, ...said) => resolve({ code: error?.code ?? 0, output: said.join('') }),
      );
    });

  async function assertRefuses(running, cause) {
    const { code, output } = await running;
    assert.equal(code, 1);
    assert.match(output, cause);
    assert.doesNotMatch(output, /\n\s+at /);
  }

  test('names what is wrong with a file', async () => {
    const file = (name) => path.join(service.dataDir, name);
    await writeFile(file('empty.osm.pbf'), '');
    await writeFile(file('map.osm'), '<?xml version="1.0"?><osm/>');
    await assertRefuses(runImport([]), /Usage/);
    await assertRefuses(runImport([file('absent.osm.pbf')]), /no such file/);
    await assertRefuses(runImport([file('empty.osm.pbf')]), /it is empty/);
    await assertRefuses(runImport([file('map.osm')]), /not an OpenStreetMap extract/);
    await assertRefuses(runImport([service.dataDir]), /it is a folder/);
  });

  test('refuses a valid extract that it could not read whole, and says how to convert it', async () => {
    const node = { nodes: [{ id: 1, lat: 1, lon: 1 }] };
    const way = { ways: [{ id: 1, refs: [1, 1, 1, 1, 1] }] };
    const EXTRACTS = [
      [extractOf([node], 'raw'), /not compressed with zlib\. Run `osmium cat/],
      [extractOf([node], 'lz4_data'), /not compressed with zlib\. Run `osmium cat/],
      [extractOf([way, node]), /not sorted\. Run `osmium sort/],
      [extractOf([node, way]), /osmium add-locations-to-ways --keep-untagged-nodes/],
    ];
    const file = path.join(service.dataDir, 'unusual.osm.pbf');
    for (const [bytes, advice] of EXTRACTS) {
      await writeFile(file, bytes);
      await assert.rejects(importExtract(service.parts, file), advice);
    }
  });

  test('explains a database that it cannot write to', { skip }, async () => {
    await assertRefuses(runImport([BERLIN_FILE], 'memory:'), /would be lost/);
    await assertRefuses(runImport([BERLIN_FILE]), /stop the server, import, then start it again/);
  });

  test('shows progress, and the next start finds the places', { skip }, async () => {
    await service.restart(async () => {
      const { code, output } = await runImport([BERLIN_FILE]);
      assert.equal(code, 0, output);
      assert.match(output, /Step 3 of 3: Saving places and the map, 100%\nDone\. .*addresses/);
    });
    const pat = await createPeople(service).passenger();
    assert.equal((await pat.get('/places?q=wittestr+16'))[0].name, 'Wittestraße 16');
  });
});
