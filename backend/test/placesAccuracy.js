// Imports extracts into a scratch database and prints how often search's first result is right.
import path from 'node:path';
import { parseArgs } from 'node:util';
import { pointParam } from '#common/geo.js';
import { importExtract } from '../src/services/places/import.js';
import { createPeople } from './support/people.js';
import { makeQueries, runQueries } from './support/placeQueries.js';
import { startService } from './support/service.js';

const { values, positionals: files } = parseArgs({
  allowPositionals: true,
  options: { seed: { type: 'string', default: '1' }, each: { type: 'string', default: '40' } },
});
if (!files.length) {
  console.error('Usage: places:accuracy [--seed 1] [--each 40] FILE.osm.pbf...');
  process.exit(1);
}

function tally(outcomes) {
  const count = (verdict) => outcomes.filter((outcome) => outcome.verdict === verdict).length;
  return {
    queries: outcomes.length,
    right: count('right'),
    'right, but called partial': outcomes.filter(
      ({ verdict, first }) => verdict === 'right' && first.partial,
    ).length,
    'none, partial or far': count('marked'),
    'wrong and unmarked': count('unmarked'),
  };
}

const service = await startService();
try {
  for (const file of files)
    await importExtract(service.parts, path.resolve(process.env.INIT_CWD ?? '', file));
  const pat = await createPeople(service).passenger();
  const queries = await makeQueries(service.parts, {
    seed: Number(values.seed),
    perKind: Number(values.each),
  });
  const outcomes = await runQueries(queries, (q, near) =>
    pat.get(`/places?${new URLSearchParams({ q, near: pointParam(near) })}`),
  );

  for (const { q, wanted, first, verdict } of outcomes) {
    if (verdict === (wanted ? 'right' : 'marked')) continue;
    console.log(
      `${verdict}: "${q}" gave ${first?.addressText ?? 'nothing'}, not ${wanted?.name ?? 'nothing'}`,
    );
  }
  const kinds = [...new Set(outcomes.map(({ kind }) => kind))];
  console.table({
    ...Object.fromEntries(
      kinds.map((kind) => [kind, tally(outcomes.filter((outcome) => outcome.kind === kind))]),
    ),
    'All that are on the map': tally(outcomes.filter(({ wanted }) => wanted)),
  });
} finally {
  await service.stop();
}
