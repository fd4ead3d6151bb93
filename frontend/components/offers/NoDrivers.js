import { OFFER_RADIUS_KM } from '@ride/common/limits.js';
import { useRegion } from '../../hooks/account/region';
import { useBookingChoices } from '../../hooks/rides/offers';
import { EmptyState } from '../ui';

/** Says why nobody is on offer. `other` is for when one driver has already fallen through. */
export function NoDrivers({ other }) {
  const { distance } = useRegion();
  const [{ seats }, choose] = useBookingChoices();
  const none = other ? 'No other' : 'No';
  const filtered = seats > 1;
  const who = filtered ? `car with ${seats} seats` : 'driver';
  return (
    <EmptyState
      icon="radar"
      title={`${none} drivers nearby`}
      hint={`${none} ${who} is free within ${distance(OFFER_RADIUS_KM)} of the pickup. Still looking: any who come online will show here.`}
      action={
        filtered && {
          label: 'Show any seats',
          variant: 'secondary',
          onPress: () => choose({ seats: 1 }),
        }
      }
    />
  );
}
