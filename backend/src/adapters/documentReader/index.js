import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { isBlurred, SHARPNESS_SIDE } from '#common/sharpness.js';
import { isLost, meanCertaintyOf } from './lines.js';
import { createReader, RANKS } from './reader.js';
import { judgeDocument, judgeIdentity, suggestFields } from './verdicts.js';
import { readZone } from './zone.js';

// In characters. A card has a few hundred, and a closer look at it is quick.
const DENSE_PAGE = 1000;
const WELL_READ = 0.98;

async function checkSharpness(name, image) {
  const { data, info } = await sharp(image)
    .flatten({ background: 'white' })
    .resize(SHARPNESS_SIDE, SHARPNESS_SIDE, { fit: 'inside' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { name, result: isBlurred({ data, ...info }) ? 'unreadable' : 'matches' };
}

const sizeOf = (lines) => lines.reduce((total, { text }) => total + text.length, 0);
const legibleSizeOf = (lines) => sizeOf(lines.filter((line) => !isLost(line)));
const isDense = (lines) => sizeOf(lines) > DENSE_PAGE;

/** A closer look at a dense page takes long, and at one that was read well it finds nothing new. */
const mayHideMore = (lines) =>
  !isDense(lines) ||
  lines.some(
    (line) => isLost(line) || (/\d{3}/.test(line.text) && meanCertaintyOf(line) < WELL_READ),
  );

const isSettled = ({ name, result }) =>
  result === 'matches' ||
  name === 'passport_expiry' ||
  (name === 'hire_use' && result === 'differs');

/** The built-in verification partner. It reads the images and advises; a reviewer decides. */
export function createImagePartner(reader = createReader()) {
  /**
   * Reads every image, then looks closer at those that are `worthIt` until `isEnough` says so of
   * what `judge` makes of them. Null if time ran out before every image was read.
   */
  async function readAndJudge(images, judge, { isEnough, worthIt = mayHideMore, ...turn }) {
    const clearest = [];
    for (const image of images) clearest.push(await reader.read(image, 'first', turn));
    if (clearest.includes(null)) return null;
    const pages = [...clearest];
    let answer = judge(pages, clearest);
    for (const [index, image] of images.entries()) {
      const first = pages[index];
      if (isEnough(answer) || !worthIt(first)) continue;
      const closer = await reader.read(image, 'closer', turn);
      if (!closer) break;
      pages.push(closer);
      if (legibleSizeOf(closer) > legibleSizeOf(first)) clearest[index] = closer;
      answer = judge(pages, clearest);
    }
    return answer;
  }

  async function checkIdentity({ idImage, selfie, isUrgent, ...typed }) {
    const sharpness = [
      await checkSharpness('id_sharpness', idImage),
      await checkSharpness('selfie_sharpness', selfie),
    ];
    const judge = (pages) => ({
      checks: [...sharpness, ...judgeIdentity(typed, pages)],
      idNumber: readZone(pages.flat())?.idNumber,
    });
    return readAndJudge([idImage], judge, {
      isEnough: ({ checks }) => checks.slice(sharpness.length).every(isSettled),
      rank: isUrgent ? RANKS.identity : RANKS.background,
    });
  }

  const checkDocument = ({ images, ...typed }) =>
    readAndJudge(images, (...read) => ({ checks: judgeDocument(typed, ...read) }), {
      isEnough: ({ checks }) => checks.every(isSettled),
      rank: RANKS.background,
    });

  return {
    check: async (asked) => ({
      reference: randomUUID(),
      ...(await (asked.kind === 'document' ? checkDocument : checkIdentity)(asked)),
    }),
    suggest: ({ images, signal, ...paper }) =>
      readAndJudge(images, (...read) => suggestFields(paper, ...read), {
        isEnough: ({ number, issueDate, expiryDate }) => number && issueDate && expiryDate,
        // Someone is waiting at a form.
        worthIt: (lines) => !isDense(lines),
        rank: RANKS.form,
        signal,
      }),
    load: reader.load,
    close: reader.close,
  };
}
