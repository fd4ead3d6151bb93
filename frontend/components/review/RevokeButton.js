import { useRevoke } from '../../hooks/staff/reviews';
import { subjectOf } from '../../utils/checks';
import { ReasonButton } from '../account/ReasonButton';

const EFFECTS = {
  identity: 'They stop being verified at once, and cannot drive until a new identity is approved.',
  document: 'It stops counting at once, and any driver who depends on it goes offline.',
};

export function RevokeButton({ review }) {
  const subject = subjectOf(review);
  return (
    <ReasonButton
      label="Revoke approval"
      question={{
        title: `Revoke this ${subject.toLowerCase()}?`,
        message: `${EFFECTS[review.kind]} This cannot be undone.`,
        confirmLabel: 'Revoke',
        icon: 'shield-remove',
        destructive: true,
      }}
      write={useRevoke(review.id)}
      done={`${subject} revoked`}
    />
  );
}
