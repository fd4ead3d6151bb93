import { useOpen } from '../../hooks/screen/navigation';
import { useRideStep } from '../../hooks/rides/rides';
import { Button, Inline } from '../ui';

/** A driver's two answers to a request. */
export function AnswerButtons({ ride }) {
  const open = useOpen();
  const answer = useRideStep(ride.id);
  const stateOf = (step) => ({
    disabled: answer.disabled,
    loading: answer.pending && answer.input.step === step,
  });
  return (
    <Inline align="stretch">
      <Button
        grow
        variant="grey"
        label="Decline"
        {...stateOf('decline')}
        onPress={() => answer.run({ step: 'decline' })}
      />
      <Button
        grow
        label="Accept"
        {...stateOf('accept')}
        onPress={() => answer.run({ step: 'accept' }, () => open('Ride', { rideId: ride.id }))}
      />
    </Inline>
  );
}
