// Helpers over the lines that the engine reads. A piece is part of a line, in the same shape.
import editDistance from 'damerau-levenshtein';

const CLEAR_ABOVE = 0.9;
const CERTAIN_ABOVE = 0.98;

export const distance = (one, other) => editDistance(one, other).steps;

export const pieceOf = (line, from, to) => ({
  ...line,
  text: line.text.slice(from, to),
  sure: line.sure.slice(from, to),
});

export const matchedPiece = (line, match) =>
  pieceOf(line, match.index, match.index + match[0].length);

// Spaces, punctuation and a zone's fillers are easy to read, and say nothing of the rest.
const oddsOf = ({ text, sure }) => sure.filter((_, index) => /\w/.test(text[index]));

/** How sure the engine is of the least certain letter or digit. */
export const certaintyOf = (piece) => Math.min(1, ...oddsOf(piece));

export const meanCertaintyOf = (piece) =>
  oddsOf(piece).reduce((mean, odds, _, all) => mean + odds / all.length, 0);

export const isLegible = (line) => meanCertaintyOf(line) >= CLEAR_ABOVE;

export const isClear = (piece) => certaintyOf(piece) >= CLEAR_ABOVE;

/** Whether a piece, read as `read`, shows `typed` to be wrong. One character is easily misread. */
export const disproves = (piece, read, typed) =>
  certaintyOf(piece) >= (distance(read, typed) > 1 ? CLEAR_ABOVE : CERTAIN_ABOVE);

/**
 * Whether a line of print was skipped or garbled, and so could say anything. Signatures, stamps and
 * logos read badly too, but are not as long.
 */
export const isLost = (line) =>
  line.skipped || (line.right - line.left > 6 * line.height && !isLegible(line));

export const isLevelWith = (line, other) => Math.abs(other.y - line.y) < 0.5 * line.height;

/** The nearest line beside this one, and the nearest over (-1) or under (1) it, where they exist. */
export function neighboursOf(line, lines, direction) {
  const nearest = (some, gapTo) =>
    some.filter((other) => gapTo(other) > 0).sort((a, b) => gapTo(a) - gapTo(b))[0];
  const isStacked = (other) =>
    !isLevelWith(line, other) &&
    other.left < line.right &&
    other.right > line.left &&
    Math.abs(other.y - line.y) < 1.2 * (line.height + other.height);
  const level = lines.filter((other) => isLevelWith(line, other));
  return [
    nearest(level, (other) => direction * (other.left - line.left)),
    nearest(lines.filter(isStacked), (other) => direction * (other.y - line.y)),
  ].filter(Boolean);
}

/** For each place where `label` is printed, what `valueIn` first finds after, beside or under it. */
export const valuesOf = (label, lines, valueIn) =>
  lines.flatMap((line) => {
    const match = label.exec(line.text);
    if (!match) return [];
    const rest = pieceOf(line, match.index + match[0].length);
    const gapTo = (other) => Math.max(other.left - line.right, 3 * (other.y - line.y));
    const neighbours = neighboursOf(line, lines, 1).sort((a, b) => gapTo(a) - gapTo(b));
    // After a slash comes the same label in another language.
    const places = [...(/^ ?[/(]/.test(rest.text) ? [] : [rest]), ...neighbours];
    return places.map(valueIn).find(Boolean) ?? [];
  });

/** A pattern for any of these phrases, parted by commas. The engine often drops a space. */
export const anyOf = (phrases) =>
  new RegExp(phrases.trim().split(/,\s+/).join('|').replaceAll(' ', ' ?'), 'i');
