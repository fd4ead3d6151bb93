import { spellDate } from '@ride/common/calendar.js';
import { describeVehicle } from '../../utils/documents';
import { Fact, RowGroup } from '../ui';

export function DocumentFacts({ document, vehicle }) {
  return (
    <RowGroup>
      <Fact label="Issuer" value={document.issuer} />
      <Fact label="Number" value={document.numberMasked} />
      <Fact label="Issue date" value={spellDate(document.issueDate)} />
      <Fact label="Expiry date" value={spellDate(document.expiryDate)} />
      {vehicle && <Fact label="Vehicle" value={describeVehicle(vehicle)} />}
    </RowGroup>
  );
}
