import { useState } from 'react';
import { Decision, OUTCOME_LOOKS } from '../../components/review/Decision';
import { Evidence } from '../../components/review/Evidence';
import { RevokeButton } from '../../components/review/RevokeButton';
import { Banner, Button, Inline, QueryState, Screen } from '../../components/ui';
import { useToast } from '../../context/feedback';
import { useOpen } from '../../hooks/screen/navigation';
import { useCanWrite } from '../../hooks/server/api';
import { useReview } from '../../hooks/staff/reviews';
import { subjectOf } from '../../utils/checks';

// Room for two photos side by side, each large enough to read.
const WIDE = { maxWidth: 1280 };

function Buttons({ review, onChoose }) {
  const open = useOpen();
  const canWrite = useCanWrite();
  if (!review.open && !review.revocable) {
    return <Button variant="secondary" label="Back to the queue" onPress={() => open('Queue')} />;
  }
  if (review.own) {
    return (
      <Banner message="This is your own record, so another reviewer must decide it. An admin can make one under Users." />
    );
  }
  if (review.revocable) return <RevokeButton review={review} />;
  return (
    <Inline align="stretch">
      {Object.entries(OUTCOME_LOOKS).map(([outcome, { verb, icon, variant }]) => (
        <Button
          key={outcome}
          grow
          variant={variant}
          icon={icon}
          label={verb}
          disabled={!canWrite}
          onPress={() => onChoose(outcome)}
        />
      ))}
    </Inline>
  );
}

function Actions({ review, onDecided }) {
  const [chosen, setChosen] = useState(null);
  return (
    <>
      <Buttons review={review} onChoose={setChosen} />
      {Object.keys(OUTCOME_LOOKS).map((outcome) => (
        <Decision
          key={outcome}
          review={review}
          outcome={outcome}
          visible={chosen === outcome}
          onClose={() => setChosen(null)}
          onDecided={onDecided}
        />
      ))}
    </>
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
      <QueryState query={query}>
        {() => (
          <Evidence review={review} onOpenOwner={() => open('User', { userId: review.owner.id })} />
        )}
      </QueryState>
    </Screen>
  );
}
