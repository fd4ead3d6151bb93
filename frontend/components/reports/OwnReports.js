import { useOwnReports } from '../../hooks/rides/reports';
import { Banner, Section } from '../ui';
import { ReportCard } from './ReportCard';

/** What the user has reported about a ride, with staff's answers. Most rides have nothing. */
export function OwnReports({ rideId, outlined }) {
  const { data: reports, isLoadingError, refetch } = useOwnReports(rideId);
  if (isLoadingError) {
    const message = 'Your reports did not load. Tap to try again.';
    return <Banner tone="warning" message={message} onPress={refetch} />;
  }
  if (!reports?.length) return null;
  const receipt = reports.find((report) => report.receipt && report.status === 'open')?.receipt;
  return (
    <Section title="Your reports">
      {reports.map((report) => (
        <ReportCard key={report.id} report={report} outlined={outlined} />
      ))}
      {receipt && <Banner tone="warning" icon="shield-alert-outline" message={receipt} />}
    </Section>
  );
}
