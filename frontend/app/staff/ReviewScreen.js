import { Decision } from '../../components/review/Decision';
import { Evidence } from '../../components/review/Evidence';
import { RevokeButton } from '../../components/review/RevokeButton';
import { Banner, Button, Inline, QueryState, Screen } from '../../components/ui';
import { useToast } from '../../context/feedback';
import { useOpen } from '../../hooks/screen/navigation';
import { useReview } from '../../hooks/staff/reviews';
import { subjectOf } from '../../utils/checks';

// Room for two photos side by side, each large enough to read.
const WIDE = { maxWidth: 1280 };

const OWN_RECORD =
  'This is your own record, so only another reviewer can act on it. An admin can make one under Users.';

function Actions({ review, onDecided }) {
  const open = useOpen();
  const isSettled = !review.open && !review.revocable;
  if (review.own && !isSettled) return <Banner message={OWN_RECORD} />;
  return (
    <Inline align="stretch">
      <Decision review={review} outcome="rejected" onDecided={onDecided} />
      <Decision review={review} outcome="approved" onDecided={onDecided} />
      {review.revocable && <RevokeButton review={review} />}
      {isSettled && (
        <Button grow variant="secondary" label="Back to the queue" onPress={() => open('Queue')} />
      )}
    </Inline>
  );
}

export function ReviewScreen({ navigation, route }) {
  const { reviewId } = route.params;
  const query = useReview(reviewId);
  const open = useOpen();
  const toast = useToast();
  const review = query.data;

  function moveOn(outcome, { nextId }) {
    toast.show({
      title: `${subjectOf(review)} ${outcome}`,
      body: nextId ? 'Here is the next one.' : 'Nothing else is waiting for you.',
    });
    if (nextId) navigation.replace('Review', { reviewId: nextId });
    else open('Queue');
  }

  // Keyed, so that a reason typed for one item is never sent for another.
  return (
    <Screen
      key={reviewId}
      style={WIDE}
      footer={review && <Actions review={review} onDecided={moveOn} />}
    >
      <QueryState query={query}>{() => <Evidence review={review} />}</QueryState>
    </Screen>
  );
}
