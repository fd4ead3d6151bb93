import { MINUTE_MS } from '@ride/common/limits.js';
import { useOpen } from '../../hooks/screen/navigation';
import { useNow } from '../../hooks/screen/time';
import { formatDay } from '../../utils/dates';
import { documentAt } from '../../utils/documents';
import { IDENTITY_STATES, stateOfSubmission } from '../../utils/identity';
import { describeCar } from '../../utils/rides';
import { ChipLine } from '../account/PersonCard';
import { Row } from '../ui';
import { DocumentRow } from '../wallet/DocumentRow';
import { Records } from './Records';

/** A person's submissions, documents and vehicles. A row opens its review, where staff revoke. */
export function HeldRecords({ userId }) {
  const open = useOpen();
  const now = useNow(MINUTE_MS);
  const reviewOf = (reviewId) => () => open('Review', { reviewId });
  return (
    <>
      <Records
        userId={userId}
        kind="verifications"
        title="Identity submissions"
        none="They have not submitted an identity."
        renderRow={(submission) => (
          <Row
            key={submission.id}
            icon="card-account-details-outline"
            title={submission.legalName ?? 'Erased'}
            subtitle={`Submitted ${formatDay(submission.createdAt)}`}
            onPress={reviewOf(submission.id)}
          >
            <ChipLine chips={[IDENTITY_STATES[stateOfSubmission(submission)]]} />
          </Row>
        )}
      />
      <Records
        userId={userId}
        kind="documents"
        title="Documents"
        none="Their wallet is empty."
        renderRow={(document) => (
          <DocumentRow
            key={document.id}
            showType
            document={documentAt(document, now)}
            onPress={document.hasPhotos ? reviewOf(document.id) : undefined}
          />
        )}
      />
      <Records
        userId={userId}
        kind="vehicles"
        title="Vehicles"
        none="They have added no vehicle."
        renderRow={({ id, plate, fleetName, removed, ...car }) => (
          <Row
            key={id}
            icon="car-side"
            title={describeCar(car)}
            subtitle={[plate, fleetName, removed && 'Removed'].filter(Boolean).join(' · ')}
          />
        )}
      />
    </>
  );
}
