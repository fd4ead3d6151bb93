import { StyleSheet } from 'react-native';
import { useRideStep } from '../../hooks/rides/rides';
import { Button, Inline } from '../ui';

/** A driver's two answers to a request. */
export function AnswerButtons({ ride }) {
  const answer = useRideStep(ride.id);
  const propsFor = (step) => ({
    disabled: answer.disabled,
    loading: answer.pending && answer.input.step === step,
    onPress: () => answer.run({ step }),
  });
  return (
    <Inline align="stretch">
      <Button grow variant="grey" label="Decline" {...propsFor('decline')} />
      <Button label="Accept" style={styles.accept} {...propsFor('accept')} />
    </Inline>
  );
}

const styles = StyleSheet.create({ accept: { flex: 2 } });
