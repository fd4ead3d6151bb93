// Prints how well the built-in partner reads, and fails if it misses a target for accuracy.
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { shiftDate } from '#common/calendar.js';
import { maskNumber } from '#common/documents.js';
import { createImagePartner } from '../../src/adapters/documentReader/index.js';
import { createReader } from '../../src/adapters/documentReader/reader.js';
import { drawSelfie } from '../../src/seeds/specimens.js';
import { drawLayout, LAYOUTS } from './layouts.js';
import { asPhonePhoto } from './phonePhoto.js';

const SAMPLES = fileURLToPath(new URL('../../../../shared/samples', import.meta.url));
const { values: options, positionals } = parseArgs({
  options: { full: { type: 'boolean' } },
  allowPositionals: true,
});
const folders =
  positionals.length > 0 ? positionals : ['ids', 'papers'].map((name) => path.join(SAMPLES, name));
for (const folder of folders.filter((each) => !existsSync(path.join(each, 'labels.json')))) {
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
  // Typing a later start than the paper's is no fault.
  issueDate: [
    'start_date',
    (date) => [{ days: -1 }, { days: -19 }, { years: -1 }].map((shift) => shiftDate(date, shift)),
  ],
  expiryDate: ['expiry_date', wrongDates],
  numberMasked: ['number', wrongCodes],
  plate: ['plate', wrongCodes],
};

const aboutPaper = ({ legalName, ...paper }) => ({
  kind: 'document',
  holderName: legalName,
  numberMasked: maskNumber(paper.number),
  ...paper,
});

async function samplesIn(folder) {
  const labels = JSON.parse(await readFile(path.join(folder, 'labels.json')));
  return Promise.all(
    labels.map(async ({ file, files = [file], ...typed }) => ({
      name: files[0],
      images: await Promise.all(files.map((name) => readFile(path.join(folder, name)))),
      questions: [typed.type ? aboutPaper(typed) : { kind: 'identity', ...typed }],
    })),
  );
}

const drawAll = () =>
  Promise.all(
    Object.entries(LAYOUTS).map(async ([name, { identity, document, countryCode, ...layout }]) => ({
      name,
      images: [await drawLayout(layout)],
      questions: [identity && { kind: 'identity', ...identity }, aboutPaper(document)]
        .filter(Boolean)
        .map((question) => ({ countryCode, ...question })),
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

const plain = (value) => value.toUpperCase().replace(/\W/g, '');

/** A suggestion is counted like a check: it `matches` the label, `differs` or was not made. */
async function trySuggestions(partner, name, paper) {
  const suggested = await partner.suggest(paper);
  return ['number', 'issueDate', 'expiryDate', 'plate']
    .filter((field) => paper[field])
    .map((field) => {
      const isRight = suggested[field] && plain(suggested[field]) === plain(paper[field]);
      const result = isRight ? 'matches' : suggested[field] ? 'differs' : 'unreadable';
      return { name: `${name} (${field})`, check: 'suggestions', right: result, wrong: [] };
    });
}

/** The results for the right details and for wrong ones. The reader remembers each page. */
async function trySample(reader, { name, images: flat, questions, quarterTurns }) {
  const photograph = (image) => asPhonePhoto(image, { seed: name, quarterTurns });
  const images = quarterTurns === undefined ? flat : await Promise.all(flat.map(photograph));
  const partner = createImagePartner(reader);
  const given = { today, selfie, idImage: images[0], images };
  const ask = (typed) => partner.check({ ...given, ...typed });
  const resultIn = ({ checks }, check) => checks.find((each) => each.name === check).result;

  // A wrong detail costs a closer look, which would double the time of a quick run.
  const triesWrong = options.full || images === flat;
  const trials = [];
  for (const question of questions) {
    const started = performance.now();
    const answer = await ask(question);
    const seconds = (performance.now() - started) / 1000;
    for (const field of Object.keys(FIELDS).filter((each) => question[each])) {
      const [check, mistype] = FIELDS[field];
      const wrong = [];
      for (const value of triesWrong ? mistype(question[field]) : []) {
        wrong.push(resultIn(await ask({ ...question, [field]: value }), check));
      }
      trials.push({ name, check, seconds, right: resultIn(answer, check), wrong });
    }
    if (question.coversHire !== undefined) {
      // For a policy that gives no such cover, `differs` is right and `matches` is wrong.
      const result = resultIn(answer, 'hire_use');
      const right = question.coversHire ? result : result.replace('differs', 'matches');
      trials.push({ name, check: 'hire_use', right, wrong: question.coversHire ? [] : [result] });
    }
    if (question.type)
      trials.push(...(await trySuggestions(partner, name, { ...given, ...question })));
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

function tabulate(title, trials, checksTarget = 0) {
  for (const check of new Set(trials.map((trial) => trial.check))) {
    const target = check === 'suggestions' ? Math.min(checksTarget, 0.8) : checksTarget;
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

const samples = (await Promise.all(folders.map(samplesIn))).flat();
const papers = samples.filter(({ questions }) => questions[0].type);
const specimens = samples.filter((sample) => !papers.includes(sample));

// One at a time, since these are timed.
const asPublished = await tryAll(specimens, 1);
tabulate('Specimens', asPublished, 0.9);
tabulate('As phone photos', await tryAll(photographed(specimens), 2), 0.8);
tabulate('Papers', await tryAll(papers, 2), 1);
if (options.full) {
  const drawn = await drawAll();
  tabulate('Drawn papers', await tryAll([...drawn, ...photographed(drawn)], 2));
}

console.table(table);
const times = asPublished.map(({ seconds }) => seconds).sort((a, b) => a - b);
if (times.length > 0)
  console.log(
    `Median time for one submission: ${times[times.length >> 1].toFixed(1)} s (target: near 2 s)`,
  );
