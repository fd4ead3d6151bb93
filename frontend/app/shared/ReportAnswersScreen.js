import { OwnReports } from '../../components/reports/OwnReports';
import { Button, QueryState, Screen } from '../../components/ui';
import { useOwnReports } from '../../hooks/rides/reports';
import { useOpen } from '../../hooks/screen/navigation';

/** Where the notice of staff's answer leads. */
export function ReportAnswersScreen({ route }) {
  const { rideId } = route.params;
  const open = useOpen();
  const showRide = () => open('Ride', { rideId });
  return (
    <Screen footer={<Button variant="secondary" label="See the ride" onPress={showRide} />}>
      <QueryState query={useOwnReports(rideId)}>{() => <OwnReports rideId={rideId} />}</QueryState>
    </Screen>
  );
}
