import sharp from 'sharp';

const SIDE = 320;

/** A small square from the middle of a stored selfie. */
export const makePortrait = (selfie) =>
  sharp(selfie).resize(SIDE, SIDE).flatten({ background: 'white' }).jpeg().toBuffer();
