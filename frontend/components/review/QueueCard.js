import { DOCUMENT_TYPES } from '@ride/common/documents.js';
import { URGENT_RENEWAL_DAYS } from '@ride/common/limits.js';
import { accountName } from '../../utils/accounts';
import { subjectOf } from '../../utils/checks';
import { useOpen } from '../../hooks/screen/navigation';
import { PersonCard } from '../account/PersonCard';

const OWN = { tone: 'ended', icon: 'account-lock', label: 'Your own' };

/** A waiting or decided `item`, which opens its review. `chip` is its state, and `time` in words. */
export function QueueCard({ item, time, chip }) {
  const { id, owner, documentType, own, openedBy } = item;
  const open = useOpen();
  const icon = DOCUMENT_TYPES[documentType]?.icon ?? 'account-box-outline';
  const urgent = item.oldPaperExpiry && {
    tone: 'warning',
    icon: 'calendar-alert',
    label: `Old one ends within ${URGENT_RENEWAL_DAYS} days`,
  };
  return (
    <PersonCard
      name={accountName(owner)}
      detail={time}
      chips={[
        { icon, label: subjectOf(item) },
        chip,
        own && OWN,
        urgent,
        openedBy && { icon: 'account-eye', label: `${openedBy} has it open` },
      ]}
      onPress={() => open('Review', { reviewId: id })}
    />
  );
}
