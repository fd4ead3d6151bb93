import { describeRideEvent } from '../../utils/rides';
import { Timeline } from '../ui';

export const RideTimeline = ({ ride }) => (
  <Timeline items={ride.events.map((event) => describeRideEvent(ride, event))} />
);
