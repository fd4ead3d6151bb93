import { DOCUMENT_LABELS } from '@ride/common/documents.js';
import { EXPIRING_DAYS } from '@ride/common/limits.js';
import { expiryPhrase } from '@ride/common/reminders.js';
import { useMyOffer } from '../../hooks/rides/driving';
import { useOpen } from '../../hooks/screen/navigation';
import { Banner } from '../ui';

/** Draws nothing unless cover is about to end. */
export function CoverWarning() {
  const open = useOpen();
  const { covered, daysLeft, limitedBy } = useMyOffer().data?.cover ?? {};
  if (!covered || daysLeft > EXPIRING_DAYS) return null;
  return (
    <Banner
      tone="warning"
      title={`${DOCUMENT_LABELS[limitedBy.type]} ${expiryPhrase(daysLeft)}`}
      onPress={() => open('Document', { documentId: limitedBy.id })}
    />
  );
}
