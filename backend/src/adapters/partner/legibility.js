const MIN_CONFIDENCE = 75;
const MIN_CLEAR_WORDS = 4;

export const isConfident = (word) => word.confidence >= MIN_CONFIDENCE;

/** Texture and upside-down print also read as text, but seldom as long, confident words. */
export const countClearWords = (lines) =>
  lines
    .flatMap((line) => line.words)
    .filter((word) => isConfident(word) && /[a-z]{4}|\d{4}/i.test(word.text)).length;

export const isLegible = (lines) => countClearWords(lines) >= MIN_CLEAR_WORDS;
