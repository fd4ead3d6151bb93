import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import sharp from 'sharp';
import { compareBirthDate } from '../src/adapters/partner/dates.js';
import { createImagePartner } from '../src/adapters/partner/index.js';
import { compareName } from '../src/adapters/partner/names.js';
import { createOcr } from '../src/adapters/partner/ocr.js';
import { judgeZone } from '../src/adapters/partner/passportZone.js';
import { drawDocument, drawIdCard, drawPassport, drawSelfie } from '../src/seeds/specimens.js';

const today = '2027-01-06';
const holder = {
  legalName: "Siobhán O'Neill",
  dateOfBirth: '1985-03-12',
  expiryDate: '2031-05-04',
  countryCode: 'GB',
};
const selfie = await drawSelfie(holder);
const passport = await drawPassport(holder);
const samplePhoto = new URL('../../../shared/samples/images/DSCN0010.jpg', import.meta.url);

const linesOf = (texts, confidence = 95) =>
  texts.map((text) => ({
    text,
    words: text.split(' ').map((word) => ({ text: word, confidence })),
  }));

describe('reading images', () => {
  const partner = createImagePartner();
  after(() => partner.close());

  async function resultsFor(idImage, typed = {}) {
    const { checks } = await partner.check({ ...holder, today, selfie, idImage, ...typed });
    return Object.fromEntries(checks.map(({ name, result }) => [name, result]));
  }

  const cardMatches = {
    id_sharpness: 'matches',
    selfie_sharpness: 'matches',
    name: 'matches',
    date_of_birth: 'matches',
  };
  const passportMatches = { ...cardMatches, passport_zone: 'matches', passport_expiry: 'matches' };

  for (const degrees of [0, 90, 180, 270, 7]) {
    test(`a passport turned by ${degrees} degrees passes every check`, async () => {
      const turned = await sharp(passport).rotate(degrees).toBuffer();
      assert.deepEqual(await resultsFor(turned), passportMatches);
    });
  }

  test('a card in a PNG with transparency is read, and has no passport checks', async () => {
    const card = sharp(await drawIdCard(holder)).ensureAlpha();
    const padded = await card.extend({ top: 200, background: '#0000' }).png().toBuffer();
    assert.deepEqual(await resultsFor(padded), cardMatches);
  });

  for (const legalName of ['Łukasz Żółć', 'Jürgen Müller-Lüdenscheidt']) {
    test(`${legalName} is found on a passport`, async () => {
      const image = await drawPassport({ ...holder, legalName, countryCode: 'DE' });
      assert.deepEqual(await resultsFor(image, { legalName }), passportMatches);
    });
  }

  test("someone else's expired passport differs", async () => {
    const typed = { legalName: 'Mary Jones', dateOfBirth: '1985-12-03', today: '2031-05-05' };
    assert.deepEqual(await resultsFor(passport, typed), {
      ...passportMatches,
      name: 'differs',
      date_of_birth: 'differs',
      passport_expiry: 'differs',
    });
  });

  test('a document with no birth date leaves that check unreadable', async () => {
    const image = await drawDocument({
      title: 'Insurance',
      holder: holder.legalName,
      issuer: 'Sample & Sons <Mutual>',
      number: 'PH-1234',
      issueDate: '2026-01-01',
      expiryDate: '2027-09-01',
    });
    assert.deepEqual(await resultsFor(image), { ...cardMatches, date_of_birth: 'unreadable' });
  });

  test('blurred photos are unreadable', async () => {
    const blur = (image) => sharp(image).blur(12).toBuffer();
    const results = await resultsFor(await blur(passport), { selfie: await blur(selfie) });
    assert.deepEqual(Object.values(results), Array(4).fill('unreadable'));
  });

  async function assertNothingRead(image) {
    const results = await resultsFor(image);
    assert.deepEqual([results.name, results.date_of_birth], ['unreadable', 'unreadable']);
    assert.equal(results.passport_zone, undefined);
  }

  test('a face, noise, a line and a dot are unreadable, never different', async () => {
    await assertNothingRead(selfie);
    for (const [width, height] of [
      [800, 600],
      [4096, 2],
      [1, 1],
    ]) {
      const pixels = createHash('shake256', { outputLength: width * height }).digest();
      const noise = sharp(pixels, { raw: { width, height, channels: 1 } });
      await assertNothingRead(await noise.png().toBuffer());
    }
  });

  const skip = !existsSync(samplePhoto) && 'the sample photos are not here';
  test('a landscape photo is unreadable', { skip }, async () => {
    await assertNothingRead(await readFile(samplePhoto));
  });
});

describe('the reading thread', () => {
  const never = new AbortController().signal;
  const blankPage = { data: new Uint8Array(100).fill(255), width: 10, height: 10 };

  test('a failure or a stop rejects that job, and the next one works', async (t) => {
    const ocr = createOcr();
    t.after(ocr.stop);
    await assert.rejects(
      ocr.run('readLines', { engine: 'print', image: Buffer.from('no') }, never),
    );

    const reading = () => ({ engine: 'print', image: passport });
    await Promise.all([assert.rejects(ocr.run('readLines', reading(), never)), ocr.stop()]);
    await assert.rejects(ocr.run('readLines', reading(), AbortSignal.timeout(1)));

    assert.equal(await ocr.run('findPrint', blankPage, never), null);
  });

  test('a process exits after close, having printed and written nothing', async (t) => {
    const cwd = await mkdtemp(join(tmpdir(), 'partner-'));
    t.after(() => rm(cwd, { recursive: true }));
    const script = `
      import { createImagePartner } from '${new URL('../src/adapters/partner/index.js', import.meta.url)}';
      import { drawPassport } from '${new URL('../src/seeds/specimens.js', import.meta.url)}';
      const typed = ${JSON.stringify({ ...holder, today })};
      const idImage = await drawPassport(typed);
      const partner = createImagePartner();
      await partner.check({ ...typed, idImage, selfie: idImage });
      await partner.close();`;
    const run = promisify(execFile);
    const output = await run(process.execPath, ['--input-type=module', '-e', script], { cwd });
    assert.deepEqual([output.stdout, output.stderr, await readdir(cwd)], ['', '', []]);
  });
});

describe('names', () => {
  const form = ['DRIVING LICENCE', 'UNITED KINGDOM'];
  const cases = [
    ['jane  smith', '1.SMITH 2.JANE MARY', 'matches'],
    ['Jürgen Müller', 'MUELLER<<JUERGEN<<<', 'matches'],
    ['Søren Åberg', 'AABERG SOEREN', 'matches'],
    ["Siobhán O'Neill", 'SIOBHAN O NEILL', 'matches'],
    ['Anna Smith Jones', 'SMITH-JONES, ANNA', 'matches'],
    ['Anna Smith', 'SMITH-JONES, ANNA', 'differs'],
    ['Ann Smith', 'JOANNA SMITH', 'differs'],
    ['Jon Smith', 'JOHN SMITH', 'differs'],
    ['Jane Mary Smith', 'JANE SMITH', 'differs'],
    ['Hans Müller', 'HANS MILLER', 'unreadable'],
    ['Smith', 'JANE SMITH', 'unreadable'],
    ['United Kingdom', 'JANE SMITH', 'unreadable'],
    ['Νίκος Παππάς', 'NIKOS PAPPAS', 'unreadable'],
    ['.* (', 'JANE SMITH', 'unreadable'],
  ];
  for (const [typed, printed, result] of cases) {
    test(`${typed} against ${printed}: ${result}`, () => {
      assert.equal(compareName(typed, linesOf([...form, printed])), result);
    });
  }

  test('a near miss that OCR doubts is unreadable', () => {
    const lines = [...linesOf([...form, 'JANE']), ...linesOf(['SM1TH'], 40)];
    assert.equal(compareName('Jane Smith', lines), 'unreadable');
  });
});

describe('birth dates', () => {
  const cases = [
    ['12 MAR /MARS 85', 'matches'],
    ['12 MÁRTA/MAR 1985', 'matches'],
    ['12 03 1985', 'matches'],
    ['3. 12.03.1985 ENGLAND', 'matches'],
    ['3. 12.03.85 Berlin', 'matches'],
    ['12MAR1985', 'matches'],
    ['March 12, 1985', 'matches'],
    ['1985-03-12', 'matches'],
    ['DOB 03/12/1985', 'matches'],
    ['03/12/1985 EXP 08/31/2030', 'matches'],
    ['03/12/1985 until 31/08/2030', 'differs'],
    ['12/03/1985 EXP 08/31/2030', 'differs'],
    ['03/12/1985', 'unreadable'],
    ['13 MAR 1985', 'differs'],
    ['12.03.1986', 'differs'],
    ['Expires 04 MAY 35', 'unreadable'],
  ];
  for (const [printed, result] of cases) {
    test(`12 March 1985 against ${printed}: ${result}`, () => {
      assert.equal(compareBirthDate('1985-03-12', linesOf([printed]), today), result);
    });
  }

  test('a printed date matches itself and no other', () => {
    const day = fc
      .integer({ min: 0, max: 27_000 })
      .map((days) => DateTime.utc(1934, { locale: 'en-US' }).plus({ days }));
    const format = fc.constantFrom('dd.MM.yyyy', 'dd MMM yy', "'DOB' MM/dd/yyyy", 'yyyy-MM-dd');
    const property = fc.property(day, day, format, (printed, other, layout) => {
      const lines = linesOf([printed.toFormat(layout)]);
      const matches = (typed) => compareBirthDate(typed.toISODate(), lines, today) === 'matches';
      return matches(printed) && matches(other) === other.equals(printed);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('passport zones', () => {
  // The specimen in ICAO 9303 part 4, which expired on 15 April 2012.
  const sound = linesOf(['L898902C36UTO7408122F1204159ZE184226B<<<<<10']);
  const altered = linesOf(['L898902C36UTO7408122F3204159ZE184226B<<<<<10']);

  test('a passport is in date until the end of its last day', () => {
    const lastDay = { digits: 'matches', expiry: 'matches', birthDate: '1974-08-12' };
    assert.deepEqual(judgeZone({ zone: [sound], print: [] }, '2012-04-15'), lastDay);
    assert.equal(judgeZone({ zone: [sound], print: [] }, '2012-04-16').expiry, 'differs');
  });

  test('failed check digits differ only when both engines agree', () => {
    const { digits, expiry } = judgeZone({ zone: [altered], print: [altered] }, today);
    assert.deepEqual([digits, expiry], ['differs', 'unreadable']);
    assert.equal(judgeZone({ zone: [altered, altered], print: [] }, today).digits, 'unreadable');
    assert.equal(judgeZone({ zone: [altered], print: [sound] }, today).digits, 'matches');
  });
});
