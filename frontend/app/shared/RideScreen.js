import { isLive } from '@ride/common/rideSteps.js';
import { EndedRide } from '../../components/ride/EndedRide';
import { LiveRide } from '../../components/ride/LiveRide';
import { QueryState } from '../../components/ui';
import { useRide } from '../../hooks/rides/rides';

export function RideScreen({ route }) {
  const query = useRide(route.params.rideId);
  return (
    <QueryState query={query}>
      {(ride) => (isLive(ride) ? <LiveRide ride={ride} /> : <EndedRide ride={ride} />)}
    </QueryState>
  );
}
