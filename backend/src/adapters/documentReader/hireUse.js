// Whether a policy covers carrying passengers for payment. Saying so wrongly is the worst mistake,
// so a grant needs plain words, and any doubt gives `unreadable`.
import {
  ASKS_FOR_TICK,
  DENIAL,
  DENIAL_AFTER,
  DENIALS_HEADING,
  EXCEPTION,
  FRESH_GRANT,
  GRANT,
  GRANT_WORD,
  GRANTS_HEADING,
  HEDGE,
  LIFTED,
  NO_HEADING,
  OTHER_HEADING,
  OTHER_VERB,
  TAKES_BACK,
  TICK_BOX,
  tidied,
  TWO_DENIALS,
  USE_LABEL,
  USES,
} from './hireWords.js';
import { isLevelWith, isLost } from './lines.js';
import { statementsIn } from './statements.js';

const MAX_QUOTE = 240;
const SENTENCE_END =
  /(?<=[a-z)]{2}[.!?])(?<!(?:\bno|incl?|excl?|\bex|etc)\.) ?(?=[a-z(])(?!yes\W*$|no\W*$)/i;
const CLAUSE_END =
  /;|\bbut\b|(?<=only|covered|permitted),|,(?= ?public hire (?:is )?(?:not|excl))|\((?=[^)]*(?:public|hackney|street))/;
const LABEL_WORDS = 3;
const HEADING_WORDS = 8;
const ANY_USE = new RegExp(
  Object.entries(USES)
    .map(([kind, { source }]) => `(?<${kind}>${source})`)
    .join('|'),
  'g',
);
const PAID_USES = ['passengers', 'hire', 'taxi', 'street'];

const usesIn = (text) =>
  Array.from(text.matchAll(ANY_USE), ({ 0: words, index, groups }) => ({
    kind: Object.keys(groups).find((kind) => groups[kind]),
    before: text.slice(0, index),
    words,
    after: text.slice(index + words.length),
  })).filter(({ kind }) => kind !== 'unrelated');

/** The few words after an exception that `text` starts with, or nearly so. */
function exceptedAtStart(text) {
  const [lead, excepted] = text.split(EXCEPTION);
  return lead.length < 25 && !/,.*\w/.test(lead)
    ? excepted?.split(/[,;)]/)[0].slice(0, 60)
    : undefined;
}

/** There are endless ways to deny, so a grant may use only known words around what it grants. */
function isPlainGrant(before, after) {
  const wordsIn = (text) => text.replace(ANY_USE, ' use ').match(/[a-z]+/g) ?? [];
  const [next] = after
    .replace(/^[a-z]+/, '')
    .split(DENIAL)[0]
    .split(EXCEPTION);
  const trail = wordsIn(next.split(/[,(]/)[0]).slice(0, 2);
  return (
    [...wordsIn(before), ...trail].every((word) => GRANT_WORD.test(word)) && !OTHER_VERB.test(next)
  );
}

/**
 * What a clause does with a use: it is `granted`, `denied`, `lifted` (denied, but for an exception),
 * only `named`, or `doubtful`, which casts doubt on grants elsewhere too.
 */
function stanceOn({ kind, before, words, after }, clause, heading, previous) {
  if (TWO_DENIALS.test(clause)) return 'doubtful';
  const isException = EXCEPTION.test(before);
  // "Excluding hire or reward other than private hire".
  if (previous?.stance === 'lifted' && isException)
    return /unless/.test(before) ? 'named' : 'granted';
  const ownWords = after.split(
    /provid(?:ed|ing) (?:that|the|you|it)|as long as|subject to|\b(?:which|who|where|that)\b/,
  )[0];
  const isDenied =
    heading === 'denied' ||
    isException ||
    DENIAL.test(before + words) ||
    DENIAL_AFTER.test(words + ownWords);
  if (kind === 'name' && !(isDenied && /exclusion|endorsement/.test(words))) return 'named';
  if (isDenied) {
    const excepted = exceptedAtStart(after) ?? '';
    const givesBack = usesIn(excepted).some((use) => ['passengers', 'name'].includes(use.kind));
    if (PAID_USES.includes(kind) && (givesBack || LIFTED.test(excepted))) return 'lifted';
    // "No cover for any use other than social".
    return kind === 'private' && isException ? 'granted' : 'denied';
  }
  if (heading === 'doubtful') return 'doubtful';
  if (HEDGE.test(before + words + ownWords)) return 'named';
  const isFramed = heading === 'granted' || (heading !== 'unknown' && GRANT.test(clause.trim()));
  const isPlain = !PAID_USES.includes(kind) || isPlainGrant(before, ownWords);
  return isFramed && isPlain ? 'granted' : 'named';
}

/** Each use that a sentence mentions, with its `stance`. A denial lasts to the sentence's end. */
function mentionsIn(sentence, heading) {
  const mentions = [];
  let inForce = heading;
  for (const [index, clause] of sentence.split(CLAUSE_END).entries()) {
    if (index > 0 && inForce === 'denied' && FRESH_GRANT.test(clause)) {
      inForce = heading === 'denied' ? 'doubtful' : 'granted';
    }
    let previous;
    for (const use of usesIn(clause)) {
      const hedged = inForce !== 'denied' && index > 0 && HEDGE.test(sentence);
      previous = {
        kind: use.kind,
        stance: stanceOn(use, clause, hedged ? 'doubtful' : inForce, previous),
      };
      mentions.push(previous);
    }
    if (DENIAL.test(clause) || EXCEPTION.test(clause)) inForce = 'denied';
  }
  return mentions;
}

/**
 * What a sentence, or a label before a colon, makes of the uses listed after it: `granted`,
 * `denied`, `doubtful`, or `unknown`, which only keeps them from being grants.
 */
function headingAfter(text, heading) {
  const hasColon = text.endsWith(':');
  const isShort = text.split(' ').length <= HEADING_WORDS;
  const isLabel = text.split(' ').length <= LABEL_WORDS;
  const isBare = usesIn(text).length === 0;
  const denies = DENIAL.test(text) || EXCEPTION.test(text);
  if (!denies && GRANTS_HEADING.test(text) && (isShort || hasColon)) return 'granted';
  if (USE_LABEL.test(text) && (hasColon || !heading))
    return heading === 'denied' ? 'doubtful' : 'granted';
  if (heading === 'denied' || (denies && (hasColon || (isBare && DENIALS_HEADING.test(text))))) {
    return 'denied';
  }
  if (/[.!?]$/.test(text)) return heading;
  // A denial with no full stop may run on into the next line.
  if (denies) return 'doubtful';
  const isUnknown = !isPlainGrant(text, '');
  // There are endless ways to head a list of exclusions, so unknown words end a list of grants.
  const endsGrants = heading === 'granted' && isShort && isUnknown && !NO_HEADING.test(text);
  const isOtherHeading =
    ((isShort || hasColon) && OTHER_HEADING.test(text)) || (hasColon && !isLabel && isUnknown);
  return isBare && (endsGrants || isOtherHeading) ? 'unknown' : heading;
}

/** A statement's `mentions`, and the `heading` that it leaves in force, with that heading's `title`. */
function readStatement({ text, legible }, { heading, title }) {
  const mentions = [];
  let isHeading = false;
  for (const printed of text.split(SENTENCE_END)) {
    const sentence = tidied(printed);
    const [label] = sentence.split(/(?<=:)/);
    if (label !== sentence && headingAfter(label) === 'granted')
      heading = headingAfter(label, heading);
    const found = mentionsIn(sentence, legible ? heading : 'doubtful');
    const quote = heading === 'denied' && title ? `${title} ${printed}` : printed;
    const isOnly = /only|solely|limited to|restricted to/.test(sentence);
    if (TAKES_BACK.test(sentence)) mentions.push({ kind: 'cover', stance: 'doubtful', quote });
    const forGoods = found.some(({ kind, stance }) => kind === 'goods' && stance === 'granted');
    for (const { kind, stance } of found) {
      const isGoodsHire = forGoods && kind === 'hire' && stance === 'granted';
      mentions.push({ kind: isGoodsHire ? 'goods' : kind, stance, quote, isOnly });
    }
    isHeading = Boolean(headingAfter(sentence)) && found.length === 0;
    if (isHeading) title = printed;
    heading = headingAfter(sentence, heading);
  }
  // What was misread may have been a heading.
  if (!legible && heading !== 'denied') return { mentions, heading: 'unknown', isHeading: true };
  return { mentions, heading, title, isHeading };
}

/** A heading governs the statements under it, and one that stands beside it. */
function readStatements(statements, heading) {
  const read = new Map();
  for (const statement of statements) {
    const label = read.get(statement.beside);
    const context = label?.isHeading ? label : read.get(statement.above);
    read.set(statement, readStatement(statement, context ?? { heading }));
  }
  return [...read.values()];
}

/** The uses that the pages mention: `{kind, stance, quote, isOnly}`. */
function mentionsOn(pages) {
  const all = pages.map(statementsIn);
  // A list of exclusions may go on over the page, and the photos may be in any order.
  const unfinished = all.filter((page) => readStatements(page).at(-1)?.heading === 'denied');
  return all
    .flatMap((page) =>
      readStatements(page, unfinished.some((other) => other !== page) && 'unknown'),
    )
    .flatMap(({ mentions }) => mentions);
}

/** The engine cannot tell which boxes are ticked, and often drops the empty ones. */
function hasTickBoxes(lines) {
  const uses = lines.filter(({ text }) => usesIn(tidied(text)).length > 0);
  const isByUse = (line) => uses.some((use) => isLevelWith(use, line));
  return lines.some(
    (line) => ASKS_FOR_TICK.test(line.text) || (TICK_BOX.test(line.text) && isByUse(line)),
  );
}

function verdict(result, mentions) {
  const words = [...new Set(mentions.map(({ quote }) => quote))].join(' … ');
  if (!words) return { result };
  // In a long sentence, the part that names the use.
  const at =
    words.length > MAX_QUOTE
      ? Math.max(0, tidied(words).search(/hire|passenger|livery/) - MAX_QUOTE + 40)
      : 0;
  return { result, read: (at > 0 ? '… ' : '') + words.slice(at, at + MAX_QUOTE - 2) };
}

/** The `result`, and the words that were `read`. Give one reading of each photo. */
export function checkHireUse(pages) {
  const mentions = mentionsOn(pages);
  const find = (stance, ...kinds) =>
    mentions.filter((mention) => mention.stance === stance && kinds.includes(mention.kind));
  const otherUses = find('granted', 'private', 'goods');
  const limits = otherUses.filter(({ isOnly }) => isOnly);
  // Couriers' policies say "hire and reward" too.
  const isForGoods = [...find('granted', 'goods'), ...find('named', 'goods')].length > 0;
  const grants = find('granted', 'passengers', 'taxi', 'street', !isForGoods && 'hire');
  const isWhole = !pages.flat().some(isLost) && !pages.some(hasTickBoxes);

  const refusals = find('denied', 'passengers', 'riders', 'name');
  if (refusals.length > 0) return verdict('differs', refusals);
  const wider = find('denied', 'hire');
  if (grants.length > 0) {
    const quotes = grants.map(({ quote }) => quote);
    const doubts = [
      ...wider,
      ...find('doubtful', 'passengers', 'hire', 'riders', 'cover'),
      ...limits.filter(({ quote }) => !quotes.includes(quote)),
      // Without its street work, a taxi's grant may be empty.
      ...(find('granted', 'passengers', 'hire').length > 0 ? [] : find('denied', 'taxi', 'street')),
    ];
    return verdict(isWhole && doubts.length === 0 ? 'matches' : 'unreadable', [
      ...grants,
      ...doubts,
    ]);
  }
  const exclusions = [...wider, ...find('denied', 'taxi')];
  if (exclusions.length > 0) return verdict('differs', exclusions);
  const unsettled = mentions.filter(
    ({ kind, stance }) => [...PAID_USES, 'name'].includes(kind) && stance !== 'denied',
  );
  const isLimited =
    limits.length > 0 || (isWhole && otherUses.length > 0 && unsettled.length === 0);
  return isLimited ? verdict('differs', otherUses) : verdict('unreadable', unsettled);
}
