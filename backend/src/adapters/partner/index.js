import { randomUUID } from 'node:crypto';
import { compareBirthDate } from './dates.js';
import { cropAround, isSharp, toPage, turn } from './images.js';
import { countClearWords, isLegible } from './legibility.js';
import { compareName } from './names.js';
import { createOcr } from './ocr.js';
import { findZoneLines, judgeZone, zoneNameLines } from './passportZone.js';

// The print's tilt covers the quarter turns, but does not tell which way is up.
const ROTATIONS = [0, 180];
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

  async function readDocument(idImage) {
    const signal = AbortSignal.timeout(READING_TIME_LIMIT_MS);
    try {
      const { image, lines } = await readUpright(idImage, signal);
      const boxes = findZoneLines(lines).map((line) => line.box);
      if (boxes.length === 0) return { lines };
      const band = await cropAround(image, boxes);
      return { lines, zone: await ocr.run('readLines', { engine: 'zone', image: band }, signal) };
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
    const { lines, zone } = await readDocument(idImage);
    results.name = compareName(legalName, [...lines, ...zoneNameLines(zone ?? [])]);
    results.date_of_birth = compareBirthDate(dateOfBirth, lines, today);
    if (zone) {
      const { digits, expiry, birthDate } = judgeZone([zone, lines], today);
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
