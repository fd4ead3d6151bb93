import { QUEUE_POLL_MS } from '@ride/common/traffic.js';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ListControls } from '../../components/account/ListControls';
import { ReportCard } from '../../components/reports/ReportCard';
import { Screen, Text } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useReports } from '../../hooks/rides/reports';
import { useOpen } from '../../hooks/screen/navigation';

const LISTS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
];
const ORDERS = { open: 'safety first', closed: 'newest first' };

/** Every report, or with a `userId` those on one person's rides. */
export function ReportsScreen({ route }) {
  const userId = route.params?.userId;
  const [status, setStatus] = useState('open');
  const open = useOpen();
  const refetchInterval = useIsFocused() && QUEUE_POLL_MS;
  const query = useReports({ params: { status, userId }, refetchInterval });
  const count = `${query.items.length}${query.hasNextPage ? '+' : ''} ${status}, ${ORDERS[status]}`;
  return (
    <Screen scroll={false}>
      <ListControls
        segments={{ label: 'Show', options: LISTS, value: status, onChange: setStatus }}
      />
      <PagedList
        query={query}
        empty={{
          icon: 'check-all',
          title: `No ${status} reports`,
          hint: `What is reported about ${userId ? 'their rides' : 'a ride'} appears here, unless you were on it.`,
        }}
        header={query.items.length ? <Text variant="eyebrow">{count}</Text> : null}
        renderItem={(report) => (
          <ReportCard
            report={report}
            lines={2}
            onPress={() => open('Report', { reportId: report.id })}
          />
        )}
      />
    </Screen>
  );
}
