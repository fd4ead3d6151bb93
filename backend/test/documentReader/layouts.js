// Invented documents, laid out as UK, US and EU ones are. A row is its cells, parted by "|".
import sharp from 'sharp';

const CARD = { width: 1400, height: 880, left: 430, size: 40, pitch: 72, paper: '#F3DDE2' };
const SHEET = { width: 1414, height: 2000, left: 110, size: 24, pitch: 50, paper: '#FFFFFF' };

const SMALL_PRINT = Array.from(
  { length: 12 },
  (_, index) =>
    `Clause ${index + 1} of these sample terms binds nobody, and is here only to fill up the page.`,
);

/** Each has the `identity` or the `document` details that its holder would type, or both. */
export const LAYOUTS = {
  'a UK driving licence': {
    ...CARD,
    rows: [
      'DRIVING LICENCE',
      '1. OKAFOR',
      '2. MRS MAREN ADAEZE',
      '3. 11.03.1976 UNITED KINGDOM',
      '4a. 19.01.2023|4c. DVLA',
      '4b. 18.01.2033',
      '5. OKAFO753116MA9KJ 35',
      '8. 122 BURNS CRESCENT',
      'NEWPORT',
      '9. AM/A/B1/B/f/k/p/q',
    ],
    identity: { legalName: 'Maren Adaeze Okafor', dateOfBirth: '1976-03-11' },
    document: {
      holderName: 'Maren Okafor',
      type: 'licence',
      issueDate: '2023-01-19',
      expiryDate: '2033-01-18',
      number: 'OKAFO753116MA9KJ',
    },
    countryCode: 'GB',
  },
  'a US driver license': {
    ...CARD,
    paper: '#DDEAF3',
    rows: [
      'SAMPLE STATE USA',
      'DRIVER LICENSE',
      'DL D4821937|CLASS C',
      'EXP 08/04/2030',
      'LN ALVAREZ',
      'FN DIEGO LUIS',
      '2570 24TH STREET',
      'DOB 08/04/1987',
      'SEX M|ISS 07/02/2025',
    ],
    identity: { legalName: 'Diego Luis Álvarez', dateOfBirth: '1987-08-04' },
    document: {
      holderName: 'Diego Álvarez',
      type: 'licence',
      issueDate: '2025-07-02',
      expiryDate: '2030-08-04',
      number: 'D4821937',
    },
    countryCode: 'US',
  },
  'an EU driving licence': {
    ...CARD,
    rows: [
      'FÜHRERSCHEIN',
      '1. Weiß-Müller',
      '2. Jürgen',
      '3. 12.08.64 Berlin',
      '4a. 19.03.21|4c. Musterstadt',
      '4b. 18.03.36',
      '5. B072RRE2F55',
      '9. AM/B/L',
    ],
    identity: { legalName: 'Jürgen Weiß-Müller', dateOfBirth: '1964-08-12' },
    document: {
      holderName: 'Jürgen Weiß-Müller',
      type: 'licence',
      issueDate: '2021-03-19',
      expiryDate: '2036-03-18',
      number: 'B072RRE2F55',
    },
    countryCode: 'DE',
  },
  'a UK insurance certificate': {
    ...SHEET,
    rows: [
      'Certificate of Motor Insurance',
      'Certificate number: PH/2291-7730',
      'Registration mark of vehicle|KX21 TRV',
      'Name of policyholder|Mrs Maren Okafor',
      'Effective date|00:01 on 2nd September 2026',
      'Date of expiry of insurance|23:59 on 1st September 2027',
      'Limitations as to use|Private hire, but not public hire.',
      ...SMALL_PRINT,
    ],
    document: {
      holderName: 'Maren Adaeze Okafor',
      type: 'insurance',
      coversHire: true,
      issueDate: '2026-09-02',
      expiryDate: '2027-09-01',
      number: 'PH/2291-7730',
      plate: 'kx21trv',
    },
    countryCode: 'GB',
  },
  'a US insurance card': {
    ...SHEET,
    height: 700,
    rows: [
      'INSURANCE IDENTIFICATION CARD',
      'POLICY NUMBER|LICENSE PLATE',
      '4402 18 96 55|7ABC123',
      'EFFECTIVE DATE|EXPIRATION DATE',
      '11/05/26|05/11/27',
      'NAMED INSURED',
      'Alvarez, Diego L',
    ],
    document: {
      holderName: 'Diego Luis Álvarez',
      type: 'insurance',
      issueDate: '2026-11-05',
      expiryDate: '2027-05-11',
      number: '4402 18 96 55',
      plate: '7ABC 123',
    },
    countryCode: 'US',
  },
  'an EU insurance certificate': {
    ...SHEET,
    rows: [
      'Versicherungsbestätigung',
      'Versicherungsnehmer: Herr Jürgen Weiß-Müller',
      'Versicherungsscheinnummer: K 55.019.284',
      'Amtliches Kennzeichen: B-JW 4821',
      'Gültig vom 01.01.2027 bis 31.12.2027',
      ...SMALL_PRINT,
    ],
    document: {
      holderName: 'Jürgen Weiß-Müller',
      type: 'insurance',
      issueDate: '2027-01-01',
      expiryDate: '2027-12-31',
      number: 'K 55.019.284',
      plate: 'B JW 4821',
    },
    countryCode: 'DE',
  },
  'an Irish insurance certificate': {
    ...SHEET,
    rows: [
      'Certificate of Motor Insurance',
      'Date of issue: 15/02/2027|Policy No. MPC 0048213',
      'Insured: Aoife Brennan|Vehicle Reg. No: 191-D-20417',
      'Period of cover: from 12:00 on 10/03/2027 to noon on 10/03/2028',
      'Limitations as to use',
      'Use for social, domestic and pleasure purposes.',
      'The policy does not cover:',
      'Use for racing, pacemaking or speed testing',
      'Use for the carriage of passengers for hire or reward',
    ],
    document: {
      holderName: 'Aoife Brennan',
      type: 'insurance',
      coversHire: false,
      issueDate: '2027-03-10',
      expiryDate: '2028-03-09',
      number: 'MPC 0048213',
      plate: '191-D-20417',
    },
    countryCode: 'IE',
  },
  'a US declarations page': {
    ...SHEET,
    rows: [
      'COMMERCIAL AUTO DECLARATIONS',
      'Named insured: Dennis Whitlock Jr.|Policy number: CA-7730412',
      'Columbus, OH 43215|NAIC 10001',
      'Policy period: 01/07/2027 to 07/07/2027',
      'This policy begins and ends at 12:01 A.M. standard time.',
      '2022 Toyota Camry|License plate: JKT 4821',
      'Vehicle use: Livery',
    ],
    document: {
      holderName: 'Dennis Whitlock',
      type: 'insurance',
      coversHire: true,
      issueDate: '2027-01-07',
      expiryDate: '2027-07-06',
      number: 'CA-7730412',
      plate: 'JKT 4821',
    },
    countryCode: 'GB',
  },
  'an MOT certificate': {
    ...SHEET,
    rows: [
      'MOT test certificate',
      'Vehicle identification number',
      'JTDKN3DU5A0123456',
      'Registration number|Country of registration',
      'KX21TRV|GB',
      'Date of the test|Expiry date',
      '04.06.2026|03.06.2027',
      'To preserve the anniversary of the expiry date, the earliest you can',
      'present your vehicle for test is 04.05.2027.',
      'MOT test number',
      '4821 7730 9914',
    ],
    document: {
      type: 'vehicle_inspection',
      issueDate: '2026-06-04',
      expiryDate: '2027-06-03',
      number: '4821 7730 9914',
      plate: 'KX21 TRV',
    },
    countryCode: 'GB',
  },
  'a private-hire vehicle licence': {
    ...SHEET,
    rows: [
      'Sample City Council',
      'PRIVATE HIRE VEHICLE LICENCE',
      'Licence No: PHV/20417|Plate No: 0417',
      'Vehicle registration: LM19 WOZ|Date of first registration: 01/03/2019',
      'This licence is in force from 5 May 2026 and, unless revoked, until',
      '4 May 2027.',
    ],
    document: {
      type: 'vehicle_licence',
      issueDate: '2026-05-05',
      expiryDate: '2027-05-04',
      number: 'PHV/20417',
      plate: 'LM19 WOZ',
    },
    countryCode: 'GB',
  },
  'a private-hire badge': {
    ...CARD,
    rows: [
      'PRIVATE HIRE DRIVER',
      'Name: Maren Okafor',
      'Badge number: PD48213',
      'Issued: 02/11/2025',
      'Expires: 01/11/2028',
      'Sample City Council',
    ],
    document: {
      holderName: 'Maren Okafor',
      type: 'hire_licence',
      issueDate: '2025-11-02',
      expiryDate: '2028-11-01',
      number: 'PD48213',
    },
    countryCode: 'US',
  },
};

/** Rows as the lines that a reader would give, each character read this `surely`. */
export function linesOf(rows, { surely = 0.99, ...shape } = {}) {
  const page = { ...SHEET, ...shape };
  return rows.flatMap((row, down) =>
    row.split('|').flatMap((text, across) => {
      if (!text) return [];
      const start = page.left + (across * (page.width - page.left)) / 2;
      return {
        text,
        sure: [...text].map(() => surely),
        left: start,
        right: start + text.length * page.size * 0.6,
        y: 120 + down * page.pitch,
        height: 1.3 * page.size,
      };
    }),
  );
}

/** A stand-in for the engine, which sees the rows in `printed` in every photo. */
export function createScriptedReader() {
  const reader = { printed: [], read: async () => linesOf(reader.printed), load() {}, close() {} };
  return reader;
}

export function drawLayout({ rows, ...page }) {
  const texts = linesOf(rows, page).map(
    ({ text, left, y }) => `<text x="${left}" y="${y}">${text}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${page.width}" height="${page.height}">
    <rect width="100%" height="100%" fill="${page.paper}"/>
    <g font-family="DejaVu Sans, sans-serif" font-size="${page.size}">${texts.join('')}</g></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
