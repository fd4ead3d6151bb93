import { useRevoke } from '../../hooks/staff/reviews';
import { subjectOf } from '../../utils/checks';
import { ReasonButton } from '../account/ReasonButton';

const EFFECTS = {
  identity:
    'They stop being verified at once, and cannot drive until a new identity is approved. A ride of theirs that has not started is cancelled.',
  document:
    'It stops counting at once. Any driver who depends on it goes offline, and their ride is cancelled if it has not started.',
};

const EFFECTS_ONCE_OVER = {
  identity:
    'A later approval has replaced this one, so revoking it does not stop them driving. Only the latest one counts, and it is on their page.',
  document:
    'It no longer counts, so nobody goes offline. The ride records will show it as revoked.',
};

export function RevokeButton({ review }) {
  const subject = subjectOf(review);
  const effects = review.stillCounts ? EFFECTS : EFFECTS_ONCE_OVER;
  return (
    <ReasonButton
      label="Revoke approval"
      button={{ grow: true }}
      question={{
        title: `Revoke this ${subject.toLowerCase()}?`,
        message: `${effects[review.kind]} This cannot be undone.`,
        confirmLabel: 'Revoke',
        icon: 'shield-remove',
        destructive: true,
      }}
      write={useRevoke(review.id)}
      done={`${subject} revoked`}
    />
  );
}
