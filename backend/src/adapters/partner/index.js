import { randomUUID } from 'node:crypto';
import { compareBirthDate } from './dates.js';
import { cropAround, isSharp, toPage, turn } from './images.js';
import { countClearWords, isLegible } from './legibility.js';
import { compareName } from './names.js';
import { createOcr } from './ocr.js';
import { addsUp, findZoneLines, judgeZone, zoneNameLines } from './passportZone.js';

// The print's tilt covers the quarter turns, but does not tell which way is up.
const ROTATIONS = [0, 180];
// An engine and a width in pixels. Each misreads different characters.
const ZONE_ATTEMPTS = [
  ['zone', 1600],
  ['print', 1100],
  ['zone', 1100],
  ['print', 1400],
  ['zone', 900],
];
const READING_TIME_LIMIT_MS = 15_000;

/** The built-in verification partner. It reads the images and advises; a reviewer decides. */
export function createImagePartner() {
  const ocr = createOcr();

  async function readUpright(idImage, signal) {
    const print = await ocr.run('findPrint', await toPage(idImage), signal);
    let best = { lines: [] };
    if (!print) return best;
    for (const degrees of ROTATIONS) {
      const image = await turn(print, degrees - print.tilt);
      const lines = await ocr.run('readLines', { engine: 'print', image }, signal);
      if (isLegible(lines) || findZoneLines(lines).length > 0) return { image, lines };
      if (countClearWords(lines) > countClearWords(best.lines)) best = { image, lines };
    }
    return best;
  }

  async function readZone({ image, lines }, signal) {
    const boxes = findZoneLines(lines).map((line) => line.box);
    if (boxes.length === 0) return null;
    const readings = { zone: [], print: [lines] };
    for (const [engine, width] of ZONE_ATTEMPTS) {
      const band = await cropAround(image, boxes, width);
      readings[engine].push(await ocr.run('readLines', { engine, image: band }, signal));
      if (addsUp(readings[engine].at(-1))) break;
    }
    return readings;
  }

  async function readDocument(idImage) {
    const signal = AbortSignal.timeout(READING_TIME_LIMIT_MS);
    try {
      const page = await readUpright(idImage, signal);
      return { lines: page.lines, zoneReadings: await readZone(page, signal) };
    } catch (error) {
      if (signal.aborted) return { lines: [] };
      throw error;
    }
  }

  async function check({ legalName, dateOfBirth, today, idImage, selfie }) {
    const results = {
      id_sharpness: (await isSharp(idImage)) ? 'matches' : 'unreadable',
      selfie_sharpness: (await isSharp(selfie)) ? 'matches' : 'unreadable',
    };
    const { lines, zoneReadings } = await readDocument(idImage);
    const zoneNames = zoneReadings?.zone.flatMap(zoneNameLines) ?? [];
    results.name = compareName(legalName, [...lines, ...zoneNames]);
    results.date_of_birth = compareBirthDate(dateOfBirth, lines, today);
    if (zoneReadings) {
      const { digits, expiry, birthDate } = judgeZone(zoneReadings, today);
      if (birthDate) results.date_of_birth = birthDate === dateOfBirth ? 'matches' : 'differs';
      Object.assign(results, { passport_zone: digits, passport_expiry: expiry });
    }
    return {
      reference: randomUUID(),
      checks: Object.entries(results).map(([name, result]) => ({ name, result })),
    };
  }

  return { check, close: ocr.stop };
}
