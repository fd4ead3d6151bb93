import { greatCircleKm } from '@ride/common/geo.js';
import { ARRIVAL_RADIUS_KM } from '@ride/common/limits.js';
import { useState } from 'react';
import { useConfirm } from '../../context/feedback';
import { useOpen } from '../../hooks/screen/navigation';
import { useRegion } from '../../hooks/account/region';
import { driverPositionNow, useRideStep } from '../../hooks/rides/rides';
import { nextStopOf } from '../../utils/progress';
import { Button } from '../ui';
import { PinDialog } from './PinDialog';

const DRIVER_STEPS = {
  accepted: {
    step: 'arrive',
    label: 'I have arrived',
    stop: 'pickup',
    warning: 'The passenger will be told so, and you will need their PIN to start.',
  },
  arrived: { step: 'start', label: 'Start ride' },
  in_progress: {
    step: 'complete',
    label: 'Complete ride',
    stop: 'drop-off',
    warning: 'This step cannot be undone.',
  },
};

function DriverStep({ ride }) {
  const confirm = useConfirm();
  const { distance } = useRegion();
  const write = useRideStep(ride.id);
  const [askingPin, setAskingPin] = useState(false);
  const { step, label, stop, warning } = DRIVER_STEPS[ride.status];

  async function proceed() {
    if (step === 'start' && ride.pinRequired) return setAskingPin(true);
    const position = driverPositionNow(ride.id);
    const kmAway = stop && position ? greatCircleKm(position, nextStopOf(ride)) : 0;
    const question = {
      title: `Not at the ${stop} yet?`,
      message: `You seem to be ${distance(kmAway)} from it. ${warning}`,
      icon: 'map-marker-question-outline',
      confirmLabel: label,
      cancelLabel: 'Not yet',
    };
    if (kmAway <= ARRIVAL_RADIUS_KM || (await confirm(question))) write.run({ step });
  }

  return (
    <>
      <Button label={label} write={write} onPress={proceed} />
      {askingPin && step === 'start' && (
        <PinDialog ride={ride} onClose={() => setAskingPin(false)} />
      )}
    </>
  );
}

function PassengerStep({ ride, onSafety }) {
  const open = useOpen();
  const write = useRideStep(ride.id);
  if (ride.status === 'requested') {
    return (
      <Button
        variant="secondary"
        label="Cancel request"
        write={write}
        onPress={() => write.run({ step: 'cancel' })}
      />
    );
  }
  if (ride.status === 'in_progress')
    return <Button icon="shield-outline" label="Share trip or get help" onPress={onSafety} />;
  return (
    <Button
      icon="message-outline"
      label="Message your driver"
      onPress={() => open('Messages', { rideId: ride.id })}
    />
  );
}

/** The one obvious thing to do now. */
export function NextStep({ ride, onSafety }) {
  if (ride.role === 'passenger') return <PassengerStep ride={ride} onSafety={onSafety} />;
  // A driver answers a request in `IncomingRequests`, which covers this screen.
  return ride.status !== 'requested' && <DriverStep ride={ride} />;
}
