import { spellDate } from '@ride/common/calendar.js';
import { COUNTRY_NAMES } from '@ride/common/countries.js';
import { Fact, RowGroup } from '../ui';

export function IdentityFacts({ legalName, dateOfBirth, countryCode }) {
  return (
    <RowGroup>
      <Fact label="Legal name" value={legalName} />
      <Fact label="Date of birth" value={spellDate(dateOfBirth)} />
      <Fact label="Country" value={COUNTRY_NAMES[countryCode]} />
    </RowGroup>
  );
}
