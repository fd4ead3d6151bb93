import { spellDate } from '@ride/common/calendar.js';
import { dateLabelsOf } from '@ride/common/documents.js';
import { describeScope } from '../../utils/documents';
import { Fact, RowGroup } from '../ui';

export function DocumentFacts({ document, vehicle = document.vehicle }) {
  const { issuer, numberMasked, issueDate, expiryDate } = document;
  const scope = describeScope({ ...document, vehicle });
  const labels = dateLabelsOf(document.type);
  return (
    <RowGroup>
      {scope && <Fact label="Vehicle" value={scope} />}
      <Fact label="Issuer" value={issuer} />
      <Fact label="Number" value={numberMasked} />
      <Fact label={labels.issueDate} value={spellDate(issueDate)} />
      <Fact label={labels.expiryDate} value={expiryDate ? spellDate(expiryDate) : 'No expiry'} />
    </RowGroup>
  );
}
