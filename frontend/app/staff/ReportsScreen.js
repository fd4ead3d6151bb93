import { QUEUE_POLL_MS } from '@ride/common/traffic.js';
import { useIsFocused } from '@react-navigation/native';
import { ReportCard } from '../../components/reports/ReportCard';
import { Screen, Text } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useOpenReports } from '../../hooks/rides/reports';
import { useOpen } from '../../hooks/screen/navigation';

const EMPTY = {
  icon: 'check-all',
  title: 'No open reports',
  hint: 'What passengers and drivers report about a ride appears here.',
};

export function ReportsScreen() {
  const open = useOpen();
  const query = useOpenReports({ refetchInterval: useIsFocused() && QUEUE_POLL_MS });
  const waiting = `${query.items.length}${query.hasNextPage ? '+' : ''} open, safety first`;
  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        empty={EMPTY}
        header={query.items.length ? <Text variant="eyebrow">{waiting}</Text> : null}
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
