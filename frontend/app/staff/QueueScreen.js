import { MINUTE_MS } from '@ride/common/limits.js';
import { useState } from 'react';
import { ListControls } from '../../components/account/ListControls';
import { QueueCard } from '../../components/review/QueueCard';
import { Screen, Text } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useNow } from '../../hooks/screen/time';
import { useMyDecisions, useReviewQueue } from '../../hooks/staff/reviews';
import { describeDecision, summariseChecks } from '../../utils/checks';
import { formatAge, formatMoment } from '../../utils/dates';

const LISTS = [
  { value: 'waiting', label: 'Waiting' },
  { value: 'decided', label: 'Decided by you' },
];

function Waiting() {
  const queue = useReviewQueue();
  const now = useNow(MINUTE_MS);
  const count = `${queue.items.length}${queue.hasNextPage ? '+' : ''} waiting, oldest first`;
  return (
    <PagedList
      query={queue}
      empty={{
        icon: 'check-all',
        title: 'Nothing to review',
        hint: 'New identities and documents appear here by themselves.',
      }}
      header={queue.items.length ? <Text variant="eyebrow">{count}</Text> : null}
      renderItem={(item) => (
        <QueueCard item={item} time={formatAge(item.createdAt, now)} chip={summariseChecks(item)} />
      )}
    />
  );
}

function Decided() {
  return (
    <PagedList
      query={useMyDecisions()}
      keyExtractor={({ entryId }) => entryId}
      empty={{
        icon: 'clipboard-check',
        title: 'No decisions yet',
        hint: 'What you decide is listed here, where you can open it and revoke an approval.',
      }}
      renderItem={(item) => (
        <QueueCard item={item} time={formatMoment(item.createdAt)} chip={describeDecision(item)} />
      )}
    />
  );
}

export function QueueScreen() {
  const [list, setList] = useState('waiting');
  return (
    <Screen scroll={false}>
      <ListControls segments={{ label: 'Show', options: LISTS, value: list, onChange: setList }} />
      {list === 'waiting' ? <Waiting /> : <Decided />}
    </Screen>
  );
}
