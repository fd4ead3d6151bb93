import sharp from 'sharp';
import { DOCUMENT_TYPES } from '#common/documents.js';
import { DRIVER_WITH_PORTRAIT, legalNameOf } from './cast.js';
import { typedIdentityOf } from './identities.js';
import { formOf } from './phone.js';
import { drawDocument, drawSelfie } from './specimens.js';

const ISSUERS = {
  licence: 'Sample Licensing Agency',
  insurance: 'Sample Mutual Insurance',
  vehicle_registration: 'Sample Vehicle Registry',
  background_check: 'Sample Disclosure Service',
};

const FOR_HIRE = 'Social, domestic and pleasure, and private hire.';

const APPROVALS = {
  identity: 'The name, date of birth and selfie all match the passport.',
  licence: 'The licence is legible, in date and in your name.',
  insurance: 'The policy is in date and covers carrying passengers for hire.',
  vehicle_registration: 'The registration matches the vehicle and its keeper.',
  background_check: 'The certificate is clear, recent and in your name.',
};

/**
 * Submits and approves the sample people's papers. Drawing is slow, so people in the background
 * (`extra`) share one small specimen.
 */
export function createPaperwork({ dateIn, jobs, reviewer, identities }) {
  let serial = 482_113;
  const sharedSpecimen = drawDocument({
    title: 'Sample document',
    holder: 'A sample driver',
    issuer: 'Sample Authority',
    number: 'SAMPLE',
    use: FOR_HIRE,
    issueDate: dateIn(-400),
    expiryDate: dateIn(400),
  }).then((image) => sharp(image).resize(560).toBuffer());

  const approve = (id, subject) =>
    reviewer.put(`/reviews/${id}/decide`, { outcome: 'approved', reason: APPROVALS[subject] });

  async function submitIdentity(person) {
    const typed = typedIdentityOf(person.name);
    const standIn = await sharedSpecimen;
    const photos = await identities.get(typed.legalName)?.photos;
    const selfie = person.name === DRIVER_WITH_PORTRAIT ? await drawSelfie(typed) : standIn;
    const fields = { ...typed, idImage: standIn, selfie, ...photos };
    return person.post('/verifications', formOf(fields));
  }

  /** `days` counts from the real today to the document's last day. */
  async function submitDocument(person, type, days, fields) {
    const document = {
      type,
      issuer: ISSUERS[type],
      number: `SAMPLE ${(serial += 7919)}`,
      issueDate: dateIn(Math.min(days - 364, -60)),
      expiryDate: dateIn(days),
      ...fields,
    };
    const printed = {
      use: type === 'insurance' && FOR_HIRE,
      ...document,
      title: DOCUMENT_TYPES[type].label,
      holder: legalNameOf(person.name),
    };
    const [{ id }, files] = await Promise.all([
      person.post('/documents', document),
      person.extra ? sharedSpecimen : drawDocument(printed),
    ]);
    return person.post(`/documents/${id}/files`, formOf({ files }));
  }

  return {
    submitIdentity,
    submitDocument,
    async verify(person) {
      const { id } = await submitIdentity(person);
      await jobs.run('partner');
      await approve(id, 'identity');
    },
    async addApproved(person, type, days, fields) {
      await approve((await submitDocument(person, type, days, fields)).id, type);
    },
  };
}
