import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { isBlurred, SHARPNESS_SIDE } from '#common/sharpness.js';
import { createReader } from './reader.js';
import { judgeDocument, judgeIdentity } from './verdicts.js';

async function checkSharpness(name, image) {
  const { data, info } = await sharp(image)
    .flatten({ background: 'white' })
    .resize(SHARPNESS_SIDE, SHARPNESS_SIDE, { fit: 'inside' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { name, result: isBlurred({ data, ...info }) ? 'unreadable' : 'matches' };
}

/** The built-in verification partner. It reads the images and advises; a reviewer decides. */
export function createImagePartner(reader = createReader()) {
  /** Reads until all that was typed is found, or every image has had a closer look too. */
  async function readAndJudge(images, judge) {
    const isSettled = ({ name, result }) => result === 'matches' || name === 'passport_expiry';
    const pages = [];
    let checks = [];
    for (const look of ['first', 'closer']) {
      for (const image of images) pages.push(await reader.read(image, look));
      checks = judge(pages);
      if (checks.every(isSettled)) break;
    }
    return checks;
  }

  const checkIdentity = async ({ idImage, selfie, ...typed }) => [
    await checkSharpness('id_sharpness', idImage),
    await checkSharpness('selfie_sharpness', selfie),
    ...(await readAndJudge([idImage], (pages) => judgeIdentity(typed, pages))),
  ];

  const checkDocument = ({ images, ...typed }) =>
    readAndJudge(images, (pages) => judgeDocument(typed, pages));

  return {
    check: async (asked) => ({
      reference: randomUUID(),
      checks: await (asked.kind === 'document' ? checkDocument : checkIdentity)(asked),
    }),
    close: reader.close,
  };
}
