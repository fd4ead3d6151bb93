// Sample images for the demo and the tests. None imitates a real country's document.
import { DateTime } from 'luxon';
import sharp from 'sharp';
import { foldText } from '#common/text.js';
import { checkDigit } from '../adapters/documentReader/zone.js';
import { faceSvg, traitsOf } from './specimenFace.js';

const SANS = 'DejaVu Sans, sans-serif';
const MONO = 'DejaVu Sans Mono, monospace';
const WIDTH = 1400;
const ZONE_LENGTH = 44;
const ZONE_SPELLINGS = { ä: 'ae', å: 'aa', ö: 'oe', ø: 'oe', ü: 'ue', "'": '', '’': '' };
// UTO is the code that ICAO keeps for specimens.
const ZONE_COUNTRIES = { GB: 'GBR', US: 'USA', DE: 'D<<', FR: 'FRA', IE: 'IRL', PL: 'POL' };

const escapeXml = (value) => String(value).replace(/[<>&]/g, (sign) => `&#${sign.charCodeAt(0)};`);
const formatDate = (date, format) => DateTime.fromISO(date, { locale: 'en-US' }).toFormat(format);
const serialOf = (name) => String(traitsOf(name).readUInt32BE(8)).padStart(9, '0').slice(-9);

function splitName(legalName) {
  const words = legalName.trim().split(/\s+/);
  return { surname: words.at(-1), givenNames: words.slice(0, -1).join(' ') };
}

/** A line of text, made smaller where it would outgrow `room`. */
function text(x, y, value, { size, fill = '#111827', weight = 'bold', room = 840, anchor }) {
  const fitted = Math.min(size, room / (String(value).length * 0.74));
  return `<text x="${x}" y="${y}" font-family="${SANS}" font-size="${fitted}" fill="${fill}"
    font-weight="${weight}" text-anchor="${anchor ?? 'start'}">${escapeXml(value)}</text>`;
}

const field = (x, y, label, value, room) =>
  text(x, y, label, { size: 24, fill: '#4B5563', weight: 'normal' }) +
  text(x, y + 54, value, { size: 42, room });

const portrait = (name) => `<g transform="translate(80 220) scale(1.15)">
  <rect width="300" height="380" rx="14" fill="#D9E1EA"/>${faceSvg(name)}</g>`;

function toJpeg(width, height, content) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}

/** A card lying on a table, with a title, fine security lines and the specimen mark. */
function drawCard({ height, title, ink, paper }, content) {
  const waves = Array.from(
    { length: 14 },
    (_, row) => `<path d="M30 ${215 + row * 34}q167-60 335 0t335 0 335 0 335 0"/>`,
  );
  return toJpeg(
    WIDTH,
    height,
    `<rect width="100%" height="100%" fill="#C9CDD3"/>
    <rect x="30" y="30" width="1340" height="${height - 60}" rx="40" fill="${paper}"/>
    <g fill="none" stroke="${ink}" stroke-opacity=".06" stroke-width="2">${waves.join('')}</g>
    ${text(80, 128, title.toUpperCase(), { size: 54, fill: ink, room: 900 })}
    <rect x="1030" y="72" width="290" height="74" rx="12" fill="#FEE2E2"/>
    ${text(1175, 124, 'SPECIMEN', { size: 40, fill: '#991B1B', anchor: 'middle' })}
    <rect x="80" y="168" width="1240" height="6" rx="3" fill="${ink}"/>${content}`,
  );
}

const footnote = (y) =>
  text(80, y, 'Sample only. Not a real document.', { size: 26, fill: '#4B5563', weight: 'normal' });

function zoneLines({ legalName, dateOfBirth, expiryDate }, country) {
  const spell = (name) =>
    foldText([...name.toLowerCase()].map((sign) => ZONE_SPELLINGS[sign] ?? sign).join(''))
      .toUpperCase()
      .replace(/[^A-Z]/g, '<');
  const checked = (value) => value + checkDigit(value);
  const { surname, givenNames } = splitName(legalName);
  const number = checked(serialOf(legalName));
  const [birth, expiry] = [dateOfBirth, expiryDate].map((day) =>
    checked(formatDate(day, 'yyMMdd')),
  );
  const optional = checked('<'.repeat(14));
  const overall = checkDigit(number + birth + expiry + optional);
  return [
    `P<${country}${spell(surname)}<<${spell(givenNames)}`.padEnd(ZONE_LENGTH, '<'),
    `${number}${country}${birth}<${expiry}${optional}${overall}`,
  ].map((line) => line.slice(0, ZONE_LENGTH));
}

export async function drawPassport(holder) {
  const { legalName, dateOfBirth, expiryDate, countryCode } = holder;
  const { surname, givenNames } = splitName(legalName);
  const printed = (date) => formatDate(date, 'dd MMM yyyy').toUpperCase();
  const zone = zoneLines(holder, ZONE_COUNTRIES[countryCode] ?? 'UTO').map(
    (line, row) =>
      `<text x="78" y="${820 + row * 76}" font-family="${MONO}" font-size="47">${escapeXml(line)}</text>`,
  );
  return drawCard(
    { height: 990, title: 'Passport', ink: '#5B1A32', paper: '#FBF6EE' },
    `${portrait(legalName)}
    ${field(480, 244, 'Surname', surname.toUpperCase())}
    ${field(480, 360, 'Given names', givenNames.toUpperCase())}
    ${field(480, 476, 'Date of birth', printed(dateOfBirth))}
    ${field(940, 476, 'Country', countryCode ?? 'UTO')}
    ${field(480, 592, 'Date of expiry', printed(expiryDate))}
    ${field(940, 592, 'Passport number', serialOf(legalName))}
    ${footnote(712)}${zone.join('')}`,
  );
}

export async function drawIdCard({ legalName, dateOfBirth }) {
  const { surname, givenNames } = splitName(legalName);
  return drawCard(
    { height: 880, title: 'Identity card', ink: '#1E3A5F', paper: '#F1F6FC' },
    `${portrait(legalName)}
    ${field(480, 244, 'Surname', surname.toUpperCase())}
    ${field(480, 360, 'Given names', givenNames.toUpperCase())}
    ${field(480, 476, 'Date of birth', formatDate(dateOfBirth, 'dd.MM.yyyy'))}
    ${field(480, 592, 'Card number', serialOf(legalName))}
    ${footnote(790)}`,
  );
}

/** A policy has the words of its `use`, and a vehicle's paper its `plate`. */
export async function drawDocument({ title, holder, issuer, number, plate, use, ...dates }) {
  const height = use ? 1010 : 880;
  return drawCard(
    { height, title, ink: '#14532D', paper: '#F5FAF4' },
    `${field(80, 244, 'Holder', holder, 1240)}
    ${field(80, 370, 'Issued by', issuer, 1240)}
    ${field(80, 496, 'Number', number, plate ? 600 : 1240)}
    ${plate ? field(720, 496, 'Registration', plate) : ''}
    ${field(80, 622, 'Valid from', formatDate(dates.issueDate, 'd MMMM yyyy'))}
    ${field(720, 622, 'Valid until', formatDate(dates.expiryDate, 'd MMMM yyyy'))}
    ${use ? field(80, 748, 'Limitations as to use', use, 1440) : ''}
    ${footnote(height - 90)}`,
  );
}

export async function drawSelfie({ legalName }) {
  return toJpeg(
    900,
    1140,
    `<rect width="100%" height="100%" fill="#E8E2D6"/>
    <rect x="610" y="90" width="330" height="440" fill="#CFE3F2" stroke="#FFF" stroke-width="22"/>
    <path d="M775 90v440M610 310h330" stroke="#FFF" stroke-width="12"/>
    <g transform="scale(3)">${faceSvg(legalName)}</g>
    <rect x="290" y="1020" width="320" height="78" rx="12" fill="#FEE2E2"/>
    ${text(450, 1075, 'SPECIMEN', { size: 44, fill: '#991B1B', anchor: 'middle' })}`,
  );
}
