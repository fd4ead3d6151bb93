import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import fc from 'fast-check';
import { DateTime } from 'luxon';
import sharp from 'sharp';
import { maskNumber } from '#common/documents.js';
import { MINUTE_MS } from '#common/limits.js';
import { compareNumber, comparePlate } from '../src/adapters/documentReader/codes.js';
import {
  compareBirthDate,
  compareExpiryDate,
  compareStartDate,
} from '../src/adapters/documentReader/dates.js';
import { checkHireUse } from '../src/adapters/documentReader/hireUse.js';
import { createImagePartner } from '../src/adapters/documentReader/index.js';
import { compareName } from '../src/adapters/documentReader/names.js';
import { createReader, RANKS } from '../src/adapters/documentReader/reader.js';
import {
  judgeDocument,
  judgeIdentity,
  suggestFields,
} from '../src/adapters/documentReader/verdicts.js';
import { checkDigit, readZone } from '../src/adapters/documentReader/zone.js';
import { drawIdCard, drawPassport, drawSelfie } from '../src/seeds/specimens.js';
import { drawLayout, LAYOUTS, linesOf } from './documentReader/layouts.js';
import { COVERING, EXCLUDING, UNCLEAR } from './documentReader/wordings.js';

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

const resultsOf = (checks) => Object.fromEntries(checks.map(({ name, result }) => [name, result]));
const pagesOf = (printed, options) => [linesOf(printed.split(' // '), options)];

describe('reading images', () => {
  const partner = createImagePartner();
  after(() => partner.close());

  async function resultsFor(idImage, typed = {}) {
    const { checks } = await partner.check({ ...holder, today, selfie, idImage, ...typed });
    return resultsOf(checks);
  }

  const cardMatches = {
    id_sharpness: 'matches',
    selfie_sharpness: 'matches',
    name: 'matches',
    date_of_birth: 'matches',
  };
  const passportMatches = { ...cardMatches, passport_zone: 'matches', passport_expiry: 'matches' };

  for (const degrees of [97, 180]) {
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

  test('a name with accents is found on a passport', async () => {
    const legalName = 'Łukasz Müller-Żółć';
    const image = await drawPassport({ ...holder, legalName, countryCode: 'DE' });
    assert.deepEqual(await resultsFor(image, { legalName }), passportMatches);
  });

  test("someone else's expired passport differs", async () => {
    const typed = { legalName: 'Mary Jones', dateOfBirth: '1985-12-03', today: '2031-05-05' };
    assert.deepEqual(await resultsFor(passport, typed), {
      ...passportMatches,
      name: 'differs',
      date_of_birth: 'differs',
      passport_expiry: 'differs',
    });
  });

  test('a page of small print is read, whichever of the photos it is', async () => {
    const layout = LAYOUTS['a UK insurance certificate'];
    const images = [selfie, await drawLayout(layout)];
    const typed = { ...layout.document, numberMasked: maskNumber(layout.document.number) };
    const { checks } = await partner.check({ kind: 'document', today, images, ...typed });
    assert.deepEqual(Object.values(resultsOf(checks)), Array(6).fill('matches'));
  });

  test('an exclusion is found at the end of a long line of close small print', async () => {
    const filler = 'Nothing in this sample affects the right of a third party to make a claim, and';
    const rows = [
      `${filler} its terms are set out in full in the booklet that goes with it.`,
      `${filler} this policy does not cover the carriage of passengers for hire or reward.`,
      `${filler} all of its details should be checked with care as soon as it arrives.`,
    ];
    const page = { width: 1300, height: 1600, left: 40, size: 14, pitch: 17, paper: '#FFF' };
    const images = [await drawLayout({ ...page, rows })];
    const { hireUse, hireUseWords } = await partner.suggest({ type: 'insurance', today, images });
    assert.equal(hireUse, 'differs');
    assert.match(hireUseWords, /does not cover the carriage of passengers/);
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

describe('the reading process', { timeout: 2 * MINUTE_MS }, () => {
  test('a failure rejects that reading alone, and the process ends when left idle', async (t) => {
    const reader = createReader();
    t.after(reader.close);
    await assert.rejects(reader.read(Buffer.from('no'), 'first'), /unsupported image format/);

    t.mock.timers.enable({ apis: ['setTimeout'] });
    const reading = reader.read(selfie, 'first');
    await nextTurn();
    // However long a starved machine takes, the answer is the same.
    t.mock.timers.tick(5 * MINUTE_MS);
    assert.match((await reading).at(-1).text, /SPECIMEN/);

    const isRunning = () => process.getActiveResourcesInfo().includes('ProcessWrap');
    assert.ok(isRunning());
    t.mock.timers.tick(MINUTE_MS);
    while (isRunning()) await nextTurn(null, { signal: t.signal });
  });

  test('an identity overtakes a page that is being read, and no page is read twice', async (t) => {
    const reader = createReader();
    t.after(reader.close);
    await reader.load();
    const paper = await drawLayout(LAYOUTS['a private-hire badge']);
    const slow = reader.read(paper, 'first');
    const urgent = reader.read(passport, 'first', { rank: RANKS.identity });
    assert.equal(await Promise.race([slow, urgent]), await urgent);
    assert.equal(await slow, await reader.read(Buffer.from(paper), 'first', { rank: RANKS.form }));
  });

  test('closing rejects the reading under way and those that wait', async () => {
    const reader = createReader();
    const refusals = [1, 2].map(() => assert.rejects(reader.read(passport, 'first')));
    await nextTurn();
    reader.close();
    await Promise.all(refusals);
  });

  test('a process exits after close, having printed and written nothing', async (t) => {
    const cwd = await mkdtemp(join(tmpdir(), 'partner-'));
    t.after(() => rm(cwd, { recursive: true }));
    const script = `
      import { createImagePartner } from '${new URL('../src/adapters/documentReader/index.js', import.meta.url)}';
      import { drawSelfie } from '${new URL('../src/seeds/specimens.js', import.meta.url)}';
      const typed = ${JSON.stringify({ ...holder, today })};
      const idImage = await drawSelfie(typed);
      const partner = createImagePartner();
      await partner.check({ ...typed, idImage, selfie: idImage });
      await partner.close();`;
    const run = promisify(execFile);
    const output = await run(process.execPath, ['--input-type=module', '-e', script], { cwd });
    assert.deepEqual([output.stdout, output.stderr, await readdir(cwd)], ['', '', []]);
  });
});

describe('UK, US and EU papers', () => {
  const asRead = (row) => row.replace('ß', 'B').normalize('NFD').replace(/\p{M}/gu, '');
  const distinctResults = (checks) => [...new Set(checks.map(({ result }) => result))];

  for (const [name, { rows, document, identity, countryCode }] of Object.entries(LAYOUTS)) {
    test(`${name} matches its own details, and differs from others`, () => {
      const pages = [linesOf(rows.map(asRead))];
      const judge = (how, typed) => distinctResults(how({ today, countryCode, ...typed }, pages));
      const { type, coversHire, number, ...typed } = document;
      const others = {
        issueDate: '2001-01-01',
        holderName: document.holderName && 'Mary Jones',
        expiryDate: document.expiryDate.replace(/^\d+/, (year) => Number(year) + 1),
        numberMasked: '••••6H42',
        plate: document.plate && 'YD70 PLM',
      };
      assert.deepEqual(judge(judgeDocument, { ...typed, numberMasked: maskNumber(number) }), [
        'matches',
      ]);
      assert.deepEqual(judge(judgeDocument, others), ['differs']);

      const { plate, ...suggested } = suggestFields({ type, today, countryCode }, pages);
      const hireUse = { true: 'matches', false: 'differs', undefined: 'unreadable' }[coversHire];
      assert.deepEqual(
        [suggested.number, suggested.issueDate, suggested.expiryDate, suggested.hireUse],
        [number, typed.issueDate, typed.expiryDate, type === 'insurance' ? hireUse : undefined],
      );
      assert.equal(plate?.replace(/\W/g, ''), typed.plate?.toUpperCase().replace(/\W/g, ''));
      if (!identity) return;
      assert.deepEqual(judge(judgeIdentity, identity), ['matches']);
      const stranger = { legalName: 'Mary Jones', dateOfBirth: '1990-07-01' };
      assert.deepEqual(judge(judgeIdentity, stranger), ['differs']);
    });
  }

  test('whatever is typed and printed, doubtful print never differs', () => {
    const words = Object.values(LAYOUTS).flatMap(({ rows }) => rows.slice(0, 9).map(asRead));
    const row = fc.oneof(fc.constantFrom(...words), fc.string());
    const typed = fc.string({ unit: 'grapheme', minLength: 1 });
    const property = fc.property(fc.array(row), typed, (rows, text) => {
      const details = {
        holderName: text,
        numberMasked: text,
        plate: text,
        issueDate: today,
        expiryDate: today,
      };
      const checks = judgeDocument({ today, ...details }, [linesOf(rows, { surely: 0.6 })]);
      return checks.every(({ result }) => result !== 'differs');
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

/** A test for each `[typed, printed, result]`. In `printed`, " // " starts a new line. */
function testCases(compare, context, cases) {
  for (const [typed, printed, result] of cases) {
    test(`${typed} against ${printed}: ${result}`, () => {
      assert.equal(compare(typed, pagesOf(printed), { today, ...context }).result, result);
    });
  }
}

describe('names', () => {
  testCases(compareName, {}, [
    ['jane  smith', '1.SMITH // 2.JANE MARY', 'matches'],
    ['SMITH, Dr Jane', 'Surname // SMITH // Given names // JANE', 'matches'],
    ['Jane Mary Smith', '1 SMITH // 2 JANEMARY', 'matches'],
    ['Jürgen Müller', 'P<D<<MUELLER<<JUERGEN<<<<<<', 'matches'],
    ['Hans Peters', 'PETERS<<HANS<<<<<<<<<<<', 'matches'],
    ['Søren Åberg', 'AABERG SOEREN', 'matches'],
    ["Siobhán O'Neill", 'SIOBHAN O NEILL', 'matches'],
    ['Ian McDonald', 'Name: Ian McDonald', 'matches'],
    ['Anna Smith Jones', 'SMITH-JONES, ANNA', 'matches'],
    ['Jane Mary Smith', 'JANE MARY // P<GBRSMITH<<JANE<<<<<<', 'matches'],
    ['Jane Smith', 'SMITH // P<GBRSMITN<<JANE<<<<<<', 'matches'],
    ['Wouter Claes', 'C LAES<<WOUTER<<<<<<<<<<<<<<<<', 'matches'],
    ['Wouter Laes', 'C LAES<<WOUTER<<<<<<<<<<<<<<<<', 'unreadable'],
    ['Nasrullah', 'P<PAKNASRULLAH<<<<<<<<<<<<<<<<', 'matches'],
    ['Nasrullah', 'NASRULLAH<<<<<<<<<<<<<<<<<<<<<', 'matches'],
    ['Harjinder', 'P<PAKNASRULLAH<<<<<<<<<<<<<<<<', 'differs'],
    ['Dennis Whitlock Jr.', 'P<USAWHITLOCK<JR<<DENNIS<<<<<<', 'matches'],
    ['Dennis Whitlock III', 'P<USAWHITLOCK<III<<DENNIS<<<<<', 'matches'],
    ['Paul Martin', '1. NARTLN // 2. Paul // D1FRA13AA000026181231MARTIN<<9', 'matches'],
    ['Paul Dupont', '1. NARTLN // 2. Paul // D1FRA13AA000026181231MARTIN<<9', 'differs'],
    ['Peter Smith', '1. SMITH // 2. JANE', 'differs'],
    ['Jane Brown', 'P<GBRSMITH<<JANE<<<<<<', 'differs'],
    ['Mary Jones', 'DRIVING LICENCE // PETER BROWN // 12.03.1985 // AB123456', 'differs'],
    ['Anna Smith', 'SMITH-JONES, ANNA', 'unreadable'],
    ['Anna Smith', 'P<GBRSMITH<JONES<<ANNA<<<<<<', 'unreadable'],
    ['Ann Smith', 'Name: JOANNA SMITH', 'unreadable'],
    ['Jon Smith', 'Name: JOHN SMITH', 'unreadable'],
    ['Jane Mary', '1. SMITH // 2. JANE MARY', 'unreadable'],
    ['Jane Mary Smith', 'Name: JANE SMITH', 'unreadable'],
    ['Jane London', 'JANE // LONDON // P<GBRSMITH<<JANE<<<<<<', 'unreadable'],
    ['Marie Paris', 'NOM/Sumame // MARTIN // Prenoms // Marie // PARIS', 'unreadable'],
    ['Paris Martin', 'NOM/Sumame // MARTIN // Prenoms // Marie // PARIS', 'unreadable'],
    ['Smith', 'JANE SMITH', 'unreadable'],
    ['United Kingdom', 'UNITED KINGDOM // JANE SMITH', 'unreadable'],
    ['Νίκος Παππάς', 'Name: NIKOS PAPPAS', 'unreadable'],
    ['.* (', 'JANE SMITH', 'unreadable'],
  ]);

  testCases(compareName, { isPaper: true, mustBearName: false }, [
    ['Jane Mary Smith', 'Policyholder: Mrs Jane Smith', 'matches'],
    ['Jane Smith', 'Policyholder: Peter Brown // Also insured to drive is Jane Smith', 'matches'],
    ['Jane Smith', '1. Index Mark // 2. Name of policyholder // Jane Smith', 'matches'],
    ['Harjinder', 'Policyholder: Mr Harjinder', 'matches'],
    ['Gurpreet', 'Policyholder: Mr Harjinder', 'differs'],
    ['Harjinder', 'Policyholder: Mr Harjinder Singh', 'unreadable'],
    ['Jane Smith', 'Policyholder: Mrs J Smith', 'unreadable'],
    ['Jane Smith', 'MOT test certificate // TOYOTA PRIUS // Pass // Sample Garage', 'unreadable'],
    ['Jane Smith', 'Name of insurer: Sample Mutual // Insured vehicle: Toyota Prius', 'unreadable'],
  ]);
});

describe('dates', () => {
  const born = (cases) => cases.map((rest) => ['1985-03-12', ...rest]);
  testCases(
    compareBirthDate,
    { countryCode: 'GB' },
    born([
      ['12 MAR /MARS 85', 'matches'],
      ['12 MARTA/MAR 1985', 'matches'],
      ['12 03 1985', 'matches'],
      ['3. 12.03.1985 ENGLAND', 'matches'],
      ['3. 12.03.85 Berlin', 'matches'],
      ['3.12.03.85 Berlin', 'matches'],
      ['12MAR1985', 'matches'],
      ['March 12, 1985', 'matches'],
      ['1985-03-12', 'matches'],
      ['USA // DOB 03/12/1985', 'matches'],
      ['03/12/1985 EXP 08/31/2030', 'matches'],
      ['03/12/1985 until 31/08/2030', 'differs'],
      ['12/03/1985 EXP 08/31/2030', 'differs'],
      ['Date of birth // 13 MAR 1985', 'differs'],
      ['3. 12.03.1986', 'differs'],
      ['Date of birth 01.02.1960 // Issued 12.03.1985', 'differs'],
      ['03/12/1985', 'unreadable'],
      ['29.07.2006 // 29.07.2016', 'unreadable'],
      ['Expires 04 MAY 39', 'unreadable'],
    ]),
  );

  const ending = (cases) => cases.map((rest) => ['2027-09-01', ...rest]);
  testCases(
    compareExpiryDate,
    { countryCode: 'GB' },
    ending([
      ['Cover: 02/09/2026 - 01/09/2027', 'matches'],
      ["Valable jusqu'au 1er septembre 2027", 'matches'],
      ['Hasta el 1 de septiembre de 2027', 'matches'],
      ['Ablauf: 1. September 2027', 'matches'],
      ['Expires Sept. 1st, 2027', 'matches'],
      ['Expiry date|01-Sep-27', 'matches'],
      ['02.09.2026 // 01.09.2027', 'matches'],
      ['Date of expiry: 23:59 on 1 September 2027', 'matches'],
      ['Date of expiry // 23.59 hrs on Wednesday 1st September 2027', 'matches'],
      ['Expires at midnight on 01/09/2027', 'matches'],
      ['Expires 01/09/2027 11:59 PM', 'matches'],
      ['From 02/09/2026 00:01 to 01/09/2027', 'matches'],
      ['From 00:01 on 2 September 2026 to 1 September 2027', 'matches'],
      ['Start: 2 September 2026 // Start time: 12:01 am // End: 1 September 2027', 'matches'],
      ['Expires at noon on 2 September 2027', 'matches'],
      ['Expires 02/09/2027 12:00', 'matches'],
      ['Expiration date|September 2, 2027 at 12:01 a.m.', 'matches'],
      ['2027. szeptember 1.', 'matches'],
      ['2027 m. rugsejo 1 d.', 'matches'],
      [
        '4b. 07.O9.2O2T // D1FRA13AA000026270901MARTIN<<' +
          checkDigit('D1FRA13AA000026270901MARTIN<<'),
        'matches',
      ],
      ['Date of expiry: 23:59 on 1 September 2026', 'differs'],
      ['Expires at 12 noon on 1 September 2027', 'differs'],
      ['Expires 1200 hrs on 1 September 2027', 'differs'],
      ['Expiry date: 1 September 2027|Time: 12:00', 'differs'],
      ['Expires 1 September 2027 // All cover ends at noon.', 'differs'],
      ['From 12:01 AM March 1, 2027 to September 1, 2027', 'differs'],
      ['Effective 03/01/2027|Expiration 09/01/2027 // 12:01 A.M. standard time', 'differs'],
      ['Valid until 2 September 2027', 'differs'],
      ['Valid from|Valid until // 1 September 2027|31 August 2028', 'differs'],
      ['Valid until 1 September 2026', 'differs'],
      ['Expires 09/01/2027', 'unreadable'],
      ['Issued 2 September 2026', 'unreadable'],
      ['4b. 14.02.2027 // Categories // B 01.09.27', 'unreadable'],
    ]),
  );

  testCases(compareExpiryDate, { countryCode: 'GB', isInsurance: true }, [
    ['2027-11-28', '2027. november 28.', 'matches'],
    ['2027-12-10', '2027 m. gruodzio 10 d.', 'matches'],
    ['2028-01-04', '4. Janner 2028', 'matches'],
    ['2027-10-04', 'Until 4 0ctober 2027', 'matches'],
    ['2027-10-04', 'Until 0ctober 4, 2027', 'matches'],
    ['2027-09-01', 'Valid until 2 September 2027', 'unreadable'],
  ]);

  test('an end before the day is out gives the last whole day, and what was printed', () => {
    const pages = [...pagesOf('Ends at noon on 1 July 2027'), ...pagesOf('Expiry: 1 July 2027')];
    assert.deepEqual(compareExpiryDate('2027-07-01', pages, { today }), {
      result: 'differs',
      read: '2027-06-30',
      printed: { date: '2027-07-01', time: '12:00' },
    });
  });

  const CERTIFICATE = 'Date of issue: 15 February 2027 // Cover starts: 10 March 2027';
  testCases(compareStartDate, { countryCode: 'GB', isInsurance: true }, [
    ['2027-03-10', CERTIFICATE, 'matches'],
    ['2027-03-20', CERTIFICATE, 'matches'],
    ['2027-02-15', CERTIFICATE, 'differs'],
    ['2027-02-15', '15 February 2027 // Period: 10/03/2027 - 09/03/2028', 'differs'],
    [
      '2027-02-15',
      'Effective date of the commencement of // insurance for the purposes of the law // 10 March 2027',
      'differs',
    ],
    ['2027-02-15', 'Date of issue: 15 February 2027', 'unreadable'],
    ['2027-03-10', 'Effective 03/10/2027', 'unreadable'],
  ]);

  test('a printed date matches itself and no other', () => {
    const day = fc
      .integer({ min: 0, max: 25_000 })
      .map((days) => DateTime.utc(1940, { locale: 'en-US' }).plus({ days }));
    const format = fc.constantFrom('dd.MM.yyyy', 'dd MMM yy', "'DOB' MM/dd/yyyy", 'yyyy-MM-dd');
    const property = fc.property(day, day, format, (printed, other, layout) => {
      const [pages, context] = [pagesOf(printed.toFormat(layout)), { today, countryCode: 'US' }];
      const matches = (typed) =>
        compareBirthDate(typed.toISODate(), pages, context).result === 'matches';
      return matches(printed) && matches(other) === other.equals(printed);
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('numbers and plates', () => {
  testCases(compareNumber, {}, [
    ['••••3456', 'Ref AB 123 456', 'matches'],
    ['••••O0I1', 'Policy no: 770O1I', 'matches'],
    ['••••1234', 'Policy number: AB123456', 'differs'],
    ['••••2027', 'Policy number: AB123456 // Until 01/09/2027', 'differs'],
    ['••••3456', 'Telephone 0100 999 111', 'unreadable'],
  ]);
  testCases(comparePlate, {}, [
    ['KX21 TRV', 'Vehicle: Toyota Prius (KX21TRV)', 'matches'],
    ['KX21 TRV', 'Registration: KX21 TRW', 'differs'],
    ['LM19 WOZ', '1. Registration mark of vehicle: KX21 TRV', 'differs'],
    ['LM19 WOZ', 'Index mark and registration number of the vehicle|KX21 TRV', 'differs'],
    ['KX21 TRV', 'Vehicle: YD70 PLM', 'differs'],
    ['X21 TRV', 'KX21 TRV', 'unreadable'],
    ['KX21 TRV', 'VIN JTDKN3DU5A0123456', 'unreadable'],
  ]);

  test('no more of a number is given back than its last four characters', () => {
    assert.equal(compareNumber('••••1234', pagesOf('Policy no. AB123456')).read, '••••3456');
  });
});

describe('use for hire', () => {
  const pagesIn = (wording, options) =>
    wording.split(' //// ').flatMap((page) => pagesOf(page, options));
  const givingOther = (wordings, results) =>
    wordings.filter((wording) => !results.includes(checkHireUse(pagesIn(wording)).result));

  test('grants match', () => assert.deepEqual(givingOther(COVERING, ['matches']), []));
  test('exclusions differ', () => assert.deepEqual(givingOther(EXCLUDING, ['differs']), []));
  test('nothing else matches', () => {
    assert.deepEqual(givingOther(UNCLEAR, ['unreadable', 'differs']), []);
  });

  test('the words that were read include the heading that governs them', () => {
    const { read } = checkHireUse(pagesIn("What's not covered: // Racing // Hire or reward"));
    assert.equal(read, "What's not covered: Hire or reward");
  });

  test('an exclusion never passes, whichever line is skipped, garbled or loses its spaces', () => {
    const harms = [
      () => ({ text: '', sure: [], skipped: true }),
      ({ text }) => ({ text: text.replace(/(.)./g, '$1'), sure: [...text].map(() => 0.7) }),
      ({ text }) => ({ text: text.replaceAll(' ', '') }),
    ];
    for (const wording of EXCLUDING) {
      const pages = pagesIn(wording);
      for (const [harmed, harm] of pages.flat().flatMap((line) => harms.map((it) => [line, it]))) {
        const read = pages.map((lines) =>
          lines.map((line) => (line === harmed ? { ...line, ...harm(line) } : line)),
        );
        assert.notEqual(checkHireUse(read).result, 'matches', `${wording}: ${harm(harmed).text}`);
      }
    }
  });
});

// The specimens in ICAO 9303 parts 4 to 6, which expired on 15 April 2012.
describe('machine-readable zones', () => {
  const ZONES = {
    passport:
      'P<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<<<<<<<<<< // L898902C36UTO7408122F1204159ZE184226B<<<<<10',
    'two-line card': 'I<UTOERIKSSON<<ANNA<MARIA<<<<<<<<<<< // D231458907UTO7408122F1204159<<<<<<<6',
    'three-line card':
      'I<UTOD231458907<<<<<<<<<<<<<<< // 7408122F1204159UTO<<<<<<<<<<<6 // ERIKSSON<<ANNA<MARIA<<<<<<<<<<',
  };
  const anna = { legalName: 'Anna Eriksson', dateOfBirth: '1974-08-12', today: '2012-04-15' };
  const judge = (readings, typed) =>
    resultsOf(
      judgeIdentity(
        { ...anna, ...typed },
        readings.flatMap((zone) => pagesOf(zone)),
      ),
    );

  const zoneOf = (printed) => readZone(pagesOf(printed)[0]);
  const checked = (field) => field + checkDigit(field);

  function cardZone(top, birth, optional) {
    const [born, expiry] = [birth, '120415'].map(checked);
    const last = checkDigit(top.slice(5) + born + expiry + optional);
    return `${top} // ${born}F${expiry}UTO${optional}${last} // ERIKSSON<<ANNA<<<<<<<<<<<<<<<<`;
  }

  test('a second line with no filler, or with half a birth date, is still checked', () => {
    const top = 'I<UTOD231458907<<<<<<<<<<<<<<<';
    const full = judge([cardZone(top, '740812', '74081212345')]);
    assert.deepEqual(Object.values(full), Array(4).fill('matches'));
    const partial = cardZone(top, '74<<<<', '<'.repeat(11));
    for (const reading of [partial, partial.replace('74<<<<', '74<<<')]) {
      assert.deepEqual(Object.values(judge([reading])), [
        'matches',
        'unreadable',
        'matches',
        'matches',
      ]);
    }
  });

  test('the state and number are given where they add up, even with a stray space', () => {
    const { idNumber } = zoneOf(ZONES.passport);
    assert.match(idNumber, /^UT. .898902C3$/);
    assert.deepEqual(zoneOf(ZONES.passport.replace('L8', 'L8 ')), zoneOf(ZONES.passport));
    assert.equal(zoneOf(ZONES.passport.replace('L8', 'L7')).idNumber, undefined);
    assert.notEqual(zoneOf(ZONES.passport.replace('P<UTO', 'P<GBR')).idNumber, idNumber);
    assert.equal(
      zoneOf(ZONES['two-line card']).idNumber,
      zoneOf(ZONES['three-line card']).idNumber,
    );
    const long = `IDBEL590123456<789${checkDigit('590123456<789')}`.padEnd(30, '<');
    assert.match(zoneOf(cardZone(long, '740812', '74081212345')).idNumber, / 590123456789$/);
  });

  for (const [kind, zone] of Object.entries(ZONES)) {
    test(`a ${kind} passes until the end of its last day, even with fillers miscounted`, () => {
      for (const reading of [zone, zone.replace(/<(<{4,})/g, '$1')]) {
        assert.deepEqual(Object.values(judge([reading])), Array(4).fill('matches'));
      }
      assert.equal(judge([zone], { today: '2012-04-16' }).passport_expiry, 'differs');
      assert.equal(judge([zone], { dateOfBirth: '1974-12-08' }).date_of_birth, 'differs');
    });

    test(`a ${kind} with an altered date differs only when two readings agree`, () => {
      const altered = zone.replace('F12', 'F32');
      assert.equal(judge([altered, altered]).passport_zone, 'differs');
      assert.equal(judge([altered, altered]).passport_expiry, 'unreadable');
      assert.equal(judge([altered]).passport_zone, 'unreadable');
      assert.equal(judge([altered, zone]).passport_zone, 'matches');
    });
  }
});
