import { useRoute } from '@react-navigation/native';
import { useCurrentRide } from '../../hooks/rides/rides';
import { useOpen } from '../../hooks/screen/navigation';
import { Crashed, Screen } from '../ui';

/** What an error boundary shows in a screen's place. A live ride stays one tap away. */
export function CrashedScreen({ resetErrorBoundary }) {
  const open = useOpen();
  const { name, params } = useRoute();
  const rideId = useCurrentRide()?.id;
  const rideIsElsewhere = rideId && !(name === 'Ride' && params.rideId === rideId);
  const toRide = { label: 'Go to your ride', onPress: () => open('Ride', { rideId }) };
  return (
    <Screen>
      <Crashed onRetry={resetErrorBoundary} wayOut={rideIsElsewhere && toRide} />
    </Screen>
  );
}
