// Prints how well the built-in partner reads, and fails if it misses a target for accuracy.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { shiftDate } from '#common/calendar.js';
import { createImagePartner } from '../../src/adapters/documentReader/index.js';
import { createReader } from '../../src/adapters/documentReader/reader.js';
import { drawSelfie } from '../../src/seeds/specimens.js';
import { drawLayout, LAYOUTS } from './layouts.js';
import { asPhonePhoto } from './phonePhoto.js';

const SAMPLES = fileURLToPath(new URL('../../../../shared/samples/ids', import.meta.url));
const { values: options, positionals } = parseArgs({
  options: { full: { type: 'boolean' } },
  allowPositionals: true,
});
const folder = positionals[0] ?? SAMPLES;
if (!existsSync(path.join(folder, 'labels.json'))) {
  console.error(`There is no labels.json in ${folder}. See docs/checks.md.`);
  process.exit(1);
}

const today = '2027-01-06';
const selfie = await drawSelfie({ legalName: 'Dana Sample' });

function wrongNames(name) {
  const words = name.split(' ');
  const otherEnding = name.endsWith('o') ? 'a' : 'o';
  const [cutShort, given, surname] = [name.slice(0, -1), words[0], words.at(-1)];
  return ['Mary Jones', `Peter ${surname}`, `${given} Johnson`, cutShort, cutShort + otherEnding];
}

function wrongDates(date) {
  const [year, month, day] = date.split('-');
  const swapped = day <= 12 && day !== month ? [`${year}-${day}-${month}`] : [];
  const shifts = [{ days: 1 }, { months: -1 }, { years: 1 }, { years: -10 }];
  return [...shifts.map((shift) => shiftDate(date, shift)), ...swapped];
}

const wrongCodes = (code) => [`${code.slice(0, -1)}X`, `${code.slice(0, -4)}6H42`];

// For each typed field, its check, and wrong values to try.
const FIELDS = {
  legalName: ['name', wrongNames],
  holderName: ['name', wrongNames],
  dateOfBirth: ['date_of_birth', wrongDates],
  expiryDate: ['expiry_date', wrongDates],
  numberMasked: ['number', wrongCodes],
  plate: ['plate', wrongCodes],
};

const specimens = await Promise.all(
  JSON.parse(await readFile(path.join(folder, 'labels.json'))).map(async ({ file, ...typed }) => ({
    name: file,
    image: await readFile(path.join(folder, file)),
    questions: [{ kind: 'identity', ...typed }],
  })),
);

const drawAll = () =>
  Promise.all(
    Object.entries(LAYOUTS).map(async ([name, layout]) => ({
      name,
      image: await drawLayout(layout),
      questions: ['identity', 'document']
        .filter((kind) => layout[kind])
        .map((kind) => ({ kind, countryCode: layout.countryCode, ...layout[kind] })),
    })),
  );

const photographed = (samples) =>
  samples.flatMap((sample, index) =>
    (options.full ? [0, 1, 2, 3] : [index % 4]).map((quarterTurns) => ({
      ...sample,
      name: `${sample.name} turned ${90 * quarterTurns}°`,
      quarterTurns,
    })),
  );

/** The results for the right details and for wrong ones, which share the same readings. */
async function trySample(reader, { name, image: flat, questions, quarterTurns }) {
  const image =
    quarterTurns === undefined ? flat : await asPhonePhoto(flat, { seed: name, quarterTurns });
  const readings = {};
  const partner = createImagePartner({
    read: (_, look) => (readings[look] ??= reader.read(image, look)),
  });
  const ask = (typed) =>
    partner.check({ today, selfie, idImage: image, images: [image], ...typed });
  const resultIn = ({ checks }, check) => checks.find((each) => each.name === check).result;

  // A wrong detail always costs a closer look, which would double the time of a quick run.
  const triesWrong = options.full || image === flat;
  const trials = [];
  for (const question of questions) {
    const started = performance.now();
    const answer = await ask(question);
    const seconds = (performance.now() - started) / 1000;
    for (const field of Object.keys(question).filter((each) => each in FIELDS)) {
      const [check, mistype] = FIELDS[field];
      const wrong = [];
      for (const value of triesWrong ? mistype(question[field]) : []) {
        wrong.push(resultIn(await ask({ ...question, [field]: value }), check));
      }
      trials.push({ name, check, seconds, right: resultIn(answer, check), wrong });
    }
  }
  return trials;
}

async function tryAll(samples, readersAtOnce) {
  const waiting = samples.values();
  const trials = [];
  async function work(reader) {
    for (const sample of waiting) trials.push(...(await trySample(reader, sample)));
    reader.close();
  }
  await Promise.all(Array.from({ length: readersAtOnce }, () => work(createReader())));
  return trials;
}

const table = {};

function tabulate(title, trials, target = 0) {
  for (const check of new Set(trials.map((trial) => trial.check))) {
    const some = trials.filter((trial) => trial.check === check);
    const [right, wrong] = ['right', 'wrong'].map((kind) => some.flatMap((trial) => trial[kind]));
    const count = (results, wanted) => results.filter((result) => result === wanted).length;
    const share = count(right, 'matches') / right.length;
    const met = share >= target && !right.includes('differs') && !wrong.includes('matches');
    if (!met) process.exitCode = 1;
    table[`${title}: ${check}`] = {
      'right matches': `${count(right, 'matches')}/${right.length} (${Math.round(100 * share)}%)`,
      target: target ? `${100 * target}%` : 'none',
      'right differs': count(right, 'differs'),
      'wrong matches': `${count(wrong, 'matches')}/${wrong.length}`,
      'wrong differs': `${count(wrong, 'differs')}/${wrong.length}`,
      met,
    };
  }
  for (const { name, check, right, wrong } of trials) {
    if (right !== 'matches') console.log(`${name}: the right ${check} gave "${right}"`);
    if (wrong.includes('matches')) console.log(`${name}: a wrong ${check} gave "matches"`);
  }
}

// One at a time, since these are timed.
const asPublished = await tryAll(specimens, 1);
tabulate('Specimens', asPublished, 0.9);
tabulate('As phone photos', await tryAll(photographed(specimens), 2), 0.8);
if (options.full) {
  const drawn = await drawAll();
  tabulate('Drawn papers', await tryAll([...drawn, ...photographed(drawn)], 2));
}

console.table(table);
const times = asPublished.map(({ seconds }) => seconds).sort((a, b) => a - b);
console.log(
  `Median time for one submission: ${times[times.length >> 1].toFixed(1)} s (target: near 2 s)`,
);
