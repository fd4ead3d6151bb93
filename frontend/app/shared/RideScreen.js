import { isLive } from '@ride/common/rideSteps.js';
import { EndedRide } from '../../components/ride/EndedRide';
import { LiveRide } from '../../components/ride/LiveRide';
import { SafetySheet } from '../../components/ride/SafetySheet';
import { QueryState } from '../../components/ui';
import { useRide } from '../../hooks/rides/rides';
import { useSafety } from '../../hooks/rides/safety';

/** Safety stays open when the ride ends, so that the other person cannot close it by ending the ride. */
function Ride({ ride }) {
  const safety = useSafety(ride);
  const Details = isLive(ride) ? LiveRide : EndedRide;
  return (
    <>
      <Details ride={ride} safety={safety} />
      {safety.isOpen && <SafetySheet ride={ride} onClose={safety.close} />}
    </>
  );
}

export function RideScreen({ route }) {
  const query = useRide(route.params.rideId);
  return <QueryState query={query}>{(ride) => <Ride ride={ride} />}</QueryState>;
}
