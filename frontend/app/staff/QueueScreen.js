import { MINUTE_MS } from '@ride/common/limits.js';
import { QueueCard } from '../../components/review/QueueCard';
import { Screen, Text } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useOpen, useRefreshOnFocus } from '../../hooks/screen/navigation';
import { useReviewQueue } from '../../hooks/staff/reviews';
import { useNow } from '../../hooks/screen/time';

const EMPTY = {
  icon: 'check-all',
  title: 'Nothing to review',
  hint: 'New identities and documents appear here by themselves.',
};

export function QueueScreen() {
  const queue = useReviewQueue();
  const open = useOpen();
  const now = useNow(MINUTE_MS);
  useRefreshOnFocus('/reviews');
  const waiting = `${queue.items.length}${queue.hasNextPage ? '+' : ''} waiting, oldest first`;

  return (
    <Screen scroll={false}>
      <PagedList
        query={queue}
        empty={EMPTY}
        header={queue.items.length ? <Text variant="eyebrow">{waiting}</Text> : null}
        renderItem={(item) => (
          <QueueCard item={item} now={now} onPress={() => open('Review', { reviewId: item.id })} />
        )}
      />
    </Screen>
  );
}
