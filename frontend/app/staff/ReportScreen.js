import { ReasonButton } from '../../components/account/ReasonButton';
import { ReportCard } from '../../components/reports/ReportCard';
import { ReportedRide } from '../../components/reports/ReportedRide';
import { QueryState, Screen, Text } from '../../components/ui';
import { useCloseReport, useReport } from '../../hooks/rides/reports';
import { useOpen } from '../../hooks/screen/navigation';
import { accountName } from '../../utils/accounts';

function AnswerButton({ report }) {
  const open = useOpen();
  return (
    <ReasonButton
      label="Answer and close"
      question={{
        icon: 'reply',
        title: 'Close this report?',
        message: `${accountName(report.reporter)} reads your answer. The other person does not.`,
        confirmLabel: 'Close report',
      }}
      reasonField={{ label: 'Answer' }}
      write={useCloseReport(report.id)}
      done="Report closed"
      onDone={() => open('Reports')}
    />
  );
}

export function ReportScreen({ route }) {
  const query = useReport(route.params.reportId);
  return (
    <Screen footer={query.data?.status === 'open' && <AnswerButton report={query.data} />}>
      <QueryState query={query}>
        {(report) => (
          <>
            <ReportCard report={report} />
            <ReportedRide ride={report.ride} messages={report.messages} />
            <Text variant="meta" center>
              The audit log records that you opened this report.
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
