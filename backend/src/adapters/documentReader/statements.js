// Turns a page's lines into the statements that a person would read, column by column.
import { isLegible, isLevelWith } from './lines.js';

const BULLET =
  /^(?:[^\w("]+|[oe0] (?=[A-Z])|\(?(?:[a-z]|[ivx]+|\d\d?)\) ?|(?:\d\d?|[A-Za-z])\. ?(?=[A-Za-z]{2}))/;
const UNFINISHED =
  /(?:[,(&/-]|\b(?:for|or|and|of|the|an?|as|to|in|with|by|any|than|but|nor|use|used|is|are|private|public))$/i;
const RUN_TOGETHER = /[a-z]{25}/i;
const ENDED = /[.:?!]$/;
const ANSWER =
  /^\W*(?:yes|no|none|n\/?a|[xv]|(?:not ?)?(?:covered|included|insured|permitted|allowed|applicable|selected|purchased)|excluded|declined)[.\s]*$/i;
const YES_OR_NO = /^\W*(?:yes|no|none|n\/?a)\W*$/i;
// In characters. A shorter line ended because its writer ended it.
const FULL_LINE = 40;

const overlaps = (line, other) => other.left < line.right && other.right > line.left;

/** "Not covered" heads a list, unless nothing follows it or it is there more than once. */
const answersAbove = (line, lines) =>
  YES_OR_NO.test(line.text) ||
  (ANSWER.test(line.text) &&
    (line === lines.at(-1) || lines.some((other) => other !== line && other.text === line.text)));

/** Whether a line goes on with the sentence of the one above. */
function continues(above, line, lines) {
  if (ENDED.test(above.text) || BULLET.test(line.text)) return false;
  if (line.y - above.y > 2 * line.height) return false;
  if (answersAbove(line, lines) || /^\(?[a-z]/.test(line.text)) return true;
  const isFull = above.text.length > FULL_LINE;
  const inCapitals = !/[a-z]{2}/.test(above.text + line.text);
  return (
    /[,&]$| (?:or|and|for|of)$/i.test(above.text) ||
    (isFull && (inCapitals || UNFINISHED.test(above.text)))
  );
}

/** A sign or two is a bullet, or at the end of a row may be a cross, which is written "x". */
const withoutBullets = (lines) =>
  lines.flatMap((line) => {
    if (line.text.length > 2 || ANSWER.test(line.text)) return line;
    const endsRow = !lines.some((other) => isLevelWith(line, other) && other.left > line.left);
    return endsRow && line.text ? { ...line, text: 'x', sure: [1] } : [];
  });

/**
 * A page's statements, from the top. Each has its `text`, whether all its lines are
 * `legible`, the statement `above` it in its column, and the one `beside` it on the left. An answer in a
 * table, such as "No", is joined to what it answers.
 */
export function statementsIn(page) {
  const lines = withoutBullets(page);
  const leftOf = (line) =>
    lines
      .filter((other) => isLevelWith(line, other) && other.left < line.left)
      .sort((a, b) => b.left - a.left)[0];
  // Within a row, from the left.
  const rowOf = (line) => (leftOf(line) ? Math.max(line.y, rowOf(leftOf(line))) : line.y);
  const rows = new Map(lines.map((line) => [line, rowOf(line)]));
  lines.sort((a, b) => rows.get(a) - rows.get(b) || a.left - b.left);

  const statementOf = new Map();
  for (const [index, line] of lines.entries()) {
    const earlier = lines.slice(0, index).filter((other) => !isLevelWith(line, other));
    const over = earlier.findLast((other) => overlaps(line, other));
    // An indented list may not reach under its short heading.
    const above = statementOf.get(over ?? earlier.at(-1));
    const beside = statementOf.get(leftOf(line));
    const mayAnswer = ANSWER.test(line.text) || (!isLegible(line) && line.text.length < FULL_LINE);
    const isAnswer = beside && mayAnswer && !ANSWER.test(beside.text);
    const joined = isAnswer ? beside : over && continues(over, line, lines) && above;
    const statement = joined || { text: '', legible: true, above, beside };
    const words = joined ? line.text : line.text.replace(BULLET, '');
    statement.text = `${statement.text}${isAnswer ? ':' : ''} ${words}`.trim();
    statement.legible &&= isLegible(line) && !RUN_TOGETHER.test(line.text);
    statementOf.set(line, statement);
  }
  return [...new Set(statementOf.values())];
}
