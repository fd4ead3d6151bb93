import { parse } from 'mrz';
import { toIsoDate } from './dates.js';

const LINE_LENGTH = 44;
const MIN_ZONE_RUN = 38;
const MAX_YEARS_VALID = 15;
const CHECK_DIGITS = /CheckDigit$/;

const compact = (line) => line.text.replaceAll(' ', '').toUpperCase();
const isNameLine = (text) => /^P.{4,}<</.test(text);
const isDataLine = (text) => /\d{6}.[MFX<]\d{6}|[A-Z<]{3}\d{7}.{2}\d{4}/.test(text);

/** The lines that look like the machine-readable zone of a passport. */
export const findZoneLines = (lines) =>
  lines.filter((line) => {
    const text = compact(line);
    return text.length >= MIN_ZONE_RUN && (isNameLine(text) || isDataLine(text));
  });

/** The data line at its true length: OCR often miscounts the run of fillers near its end. */
function dataLineIn(lines) {
  const text = findZoneLines(lines).map(compact).findLast(isDataLine);
  const fitted = text?.replace(/<{4,}(?=.\d$)/, (run) =>
    '<'.repeat(Math.max(0, run.length + LINE_LENGTH - text.length)),
  );
  return fitted?.length === LINE_LENGTH ? fitted : null;
}

function parseDataLine(text) {
  const { details } = parse(['P<'.padEnd(LINE_LENGTH, '<'), text], { autocorrect: true });
  const detail = (name) => details.find(({ field }) => field === name);
  const checked = (name) => (detail(`${name}CheckDigit`).valid ? detail(name).value : null);
  return {
    addsUp: details.every(({ field, valid }) => valid || !CHECK_DIGITS.test(field)),
    birthDate: checked('birthDate'),
    expiryDate: checked('expirationDate'),
  };
}

export function addsUp(lines) {
  const text = dataLineIn(lines);
  return text !== null && parseDataLine(text).addsUp;
}

function zoneDate(digits, latestYear) {
  if (!/^\d{6}$/.test(digits)) return null;
  const [year, month, day] = digits.match(/../g);
  return toIsoDate({ year, month, day }, latestYear);
}

/**
 * Judges the zone from each engine's readings of it. Check digits that fail count against the
 * passport only when both engines agree, since one misread character fails them too.
 */
export function judgeZone(readings, today) {
  const thisYear = Number(today.slice(0, 4));
  const [first, second] = [readings.zone, readings.print].map((each) =>
    each.map(dataLineIn).filter(Boolean),
  );
  const shapeOf = (text) => text.replaceAll('O', '0');
  const agreed = first.find((text) => second.map(shapeOf).includes(shapeOf(text)));
  const sound = [...first, ...second].map(parseDataLine).find((zone) => zone.addsUp);
  const zone = sound ?? (agreed && parseDataLine(agreed));
  if (!zone) return { digits: 'unreadable', expiry: 'unreadable', birthDate: null };

  const expiryDate = zoneDate(zone.expiryDate, thisYear + MAX_YEARS_VALID);
  const inDate = expiryDate >= today ? 'matches' : 'differs';
  return {
    digits: sound ? 'matches' : 'differs',
    expiry: expiryDate ? inDate : 'unreadable',
    birthDate: zoneDate(zone.birthDate, thisYear),
  };
}

/** The holder's name as a line of words, without the document code and country before it. */
export function zoneNameLines(lines) {
  const text = findZoneLines(lines).map(compact).find(isNameLine);
  return text ? [{ text: '', words: [{ text: text.slice(5), confidence: 0 }] }] : [];
}
