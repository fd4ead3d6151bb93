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

function Actions({ review, onDecided }) {
  const open = useOpen();
  if (!review.open && !review.revocable) {
    return <Button variant="secondary" label="Back to the queue" onPress={() => open('Queue')} />;
  }
  if (review.own) {
    return <Banner message="This is your own record, so another reviewer must decide it." />;
  }
  if (review.revocable) return <RevokeButton review={review} />;
  return (
    <Inline align="stretch">
      {['rejected', 'approved'].map((outcome) => (
        <Decision key={outcome} review={review} outcome={outcome} onDecided={onDecided} />
      ))}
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
      body: nextId ? 'Here is the next one.' : 'That was the last one.',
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
      <QueryState query={query}>
        {() => (
          <Evidence review={review} onOpenOwner={() => open('User', { userId: review.owner.id })} />
        )}
      </QueryState>
    </Screen>
  );
}
