import { CANCEL_REASONS, countsAgainstDriver, noShowObstacle } from '@ride/common/rideSteps.js';
import { stepSchema } from '@ride/common/schemas/rides.js';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useApiForm } from '../../hooks/forms/forms';
import { useDriverPosition, useRideStep } from '../../hooks/rides/rides';
import { completing } from '../../hooks/forms/saving';
import { useNow } from '../../hooks/screen/time';
import { Button, ChoiceRow, FormError, Inline, Sheet, SubmitButton, Text, TextField } from '../ui';

function costOf(role, reason) {
  if (role === 'passenger') return 'Cancelling is free. Your driver is told at once.';
  return countsAgainstDriver({ step: 'cancel', actor: role, reason })
    ? 'Cancelling a ride that you accepted lowers your trust score.'
    : 'A no-show does not affect your trust score.';
}

export function CancelSheet({ ride, onClose }) {
  const driverPosition = useDriverPosition(ride.id);
  const noShowHint = noShowObstacle({ ...ride, driverPosition }, new Date(useNow()));
  const form = useApiForm({
    schema: stepSchema,
    write: completing(useRideStep(ride.id), (why) => ({ ...why, step: 'cancel' })),
    defaultValues: { reason: '', note: '' },
    onDone: onClose,
  });
  const reason = useWatch({ control: form.control, name: 'reason' });

  return (
    <Sheet
      visible
      title="Cancel this ride?"
      onClose={onClose}
      footer={
        <>
          <FormError form={form} />
          <Inline align="stretch">
            <Button grow variant="secondary" label="Keep ride" onPress={onClose} />
            <SubmitButton
              grow
              form={form}
              variant="destructive"
              label="Cancel ride"
              disabled={ride.role === 'driver' && !reason}
            />
          </Inline>
        </>
      }
    >
      <Text>{costOf(ride.role, reason)}</Text>
      <View role="radiogroup" aria-label="Reason">
        {Object.entries(CANCEL_REASONS[ride.role]).map(([code, label]) => (
          <ChoiceRow
            key={code}
            title={label}
            {...(code === 'no_show' && { subtitle: noShowHint, disabled: Boolean(noShowHint) })}
            selected={code === reason}
            onPress={() => form.setValue('reason', code)}
          />
        ))}
      </View>
      {reason === 'other' && (
        <TextField
          form={form}
          autoFocus
          name="note"
          label="What happened? (optional)"
          hint="The other person can read this."
        />
      )}
    </Sheet>
  );
}
