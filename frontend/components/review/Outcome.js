import { formatMoment } from '../../utils/dates';
import { Banner } from '../ui';

const SINCE = {
  expired: 'It has since expired.',
  archived: 'It has since been archived.',
  approved: 'A later approval has replaced it.',
};

function describeOutcome({ revocation, document, submission, status, stillCounts }) {
  const { approvedAt } = document ?? submission;
  if (revocation) {
    const title = `Revoked ${formatMoment(revocation.createdAt)}`;
    return { tone: 'ended', icon: 'shield-remove', title, message: revocation.reason };
  }
  if (status === 'rejected') return { tone: 'ended', icon: 'close-circle', title: 'Rejected' };
  if (!approvedAt) {
    return { message: 'This is not waiting for a decision. Its history says what happened.' };
  }
  return {
    tone: 'done',
    title: `Approved ${formatMoment(approvedAt)}`,
    message: !stillCounts && SINCE[status],
  };
}

/** What became of an item that has left the queue. */
export const Outcome = ({ review }) =>
  review.open ? null : <Banner {...describeOutcome(review)} />;
