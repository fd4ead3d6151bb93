import { Decision } from '../../components/review/Decision';
import { Evidence, subjectOf } from '../../components/review/Evidence';
import { Banner, Button, Inline, QueryState, Screen } from '../../components/ui';
import { useToast } from '../../context/feedback';
import { useOpen } from '../../hooks/screen/navigation';
import { useReview } from '../../hooks/staff/reviews';

function whyClosed({ open, own }) {
  if (!open) return 'This is not waiting for a decision. Its history says what happened.';
  return own && 'This is your own record, so another reviewer must decide it.';
}

export function ReviewScreen({ navigation, route }) {
  const query = useReview(route.params.reviewId);
  const open = useOpen();
  const toast = useToast();
  const review = query.data;
  const closed = review && whyClosed(review);

  function moveOn(outcome, { nextId }) {
    toast.show({
      title: `${subjectOf(review)} ${outcome}`,
      body: nextId ? 'Here is the next one.' : 'That was the last one.',
    });
    if (nextId) navigation.replace('Review', { reviewId: nextId });
    else open('Queue');
  }

  const actions = closed ? (
    <>
      <Banner message={closed} />
      <Button variant="secondary" label="Back to the queue" onPress={() => open('Queue')} />
    </>
  ) : (
    <Inline align="stretch">
      {['rejected', 'approved'].map((outcome) => (
        <Decision
          key={outcome}
          review={review}
          outcome={outcome}
          subject={review && subjectOf(review)}
          onDecided={moveOn}
        />
      ))}
    </Inline>
  );

  return (
    <Screen onRefresh={query.refetch} footer={review && actions}>
      <QueryState query={query}>
        {() => (
          <Evidence review={review} onOpenOwner={() => open('User', { userId: review.owner.id })} />
        )}
      </QueryState>
    </Screen>
  );
}
