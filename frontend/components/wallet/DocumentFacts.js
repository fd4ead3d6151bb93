import { spellDate } from '@ride/common/calendar.js';
import { describeScope } from '../../utils/documents';
import { Fact, RowGroup } from '../ui';

export function DocumentFacts({ document, vehicle = document.vehicle }) {
  const { issuer, numberMasked, issueDate, expiryDate } = document;
  const scope = describeScope({ ...document, vehicle });
  return (
    <RowGroup>
      {scope && <Fact label="Vehicle" value={scope} />}
      <Fact label="Issuer" value={issuer} />
      <Fact label="Number" value={numberMasked} />
      <Fact label="Issue date" value={spellDate(issueDate)} />
      <Fact label="Expiry date" value={expiryDate ? spellDate(expiryDate) : 'No expiry'} />
    </RowGroup>
  );
}
