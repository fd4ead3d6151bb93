import { dateIn, shiftDate } from '#common/calendar.js';
import { DIFFERING_APPLICANT, DRIVER, legalNameOf, MATCHING_APPLICANT } from './cast.js';
import { ZONE } from './newport.js';
import { drawIdCard, drawPassport, drawSelfie } from './specimens.js';

// The IDs that a visitor will look at. `printed` is where one differs from what its holder types.
const FEATURED = [
  { name: DRIVER, drawId: drawPassport },
  { name: MATCHING_APPLICANT, drawId: drawPassport },
  { name: DIFFERING_APPLICANT, drawId: drawIdCard, printed: { dateOfBirth: '1979-11-02' } },
];

export const typedIdentityOf = (name) => ({
  legalName: legalNameOf(name),
  dateOfBirth: '1988-04-17',
  countryCode: 'GB',
});

/**
 * Draws the featured IDs and has the partner read them. Reading takes seconds, so it goes on while
 * the database starts. Gives, by legal name, promises of the `photos` and the partner's `answer`.
 */
export function prepareIdentities(partner, now) {
  const today = dateIn(now, ZONE);
  const expiryDate = shiftDate(today, { years: 5 });
  const identities = new Map();
  let answer;
  for (const { name, drawId, printed } of FEATURED) {
    const typed = typedIdentityOf(name);
    const photos = Promise.all([
      drawId({ ...typed, expiryDate, ...printed }),
      drawSelfie(typed),
    ]).then(([idImage, selfie]) => ({ idImage, selfie }));
    // One at a time. As anywhere, a partner that fails leaves the decision to the reviewer.
    answer = Promise.all([photos, answer])
      .then(([images]) => partner.check({ ...typed, ...images, today }))
      .catch(() => null);
    identities.set(typed.legalName, { photos, answer });
  }
  return identities;
}
