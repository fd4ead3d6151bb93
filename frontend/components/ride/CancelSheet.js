import { CANCEL_REASONS, countsAgainstDriver, noShowObstacle } from '@ride/common/rideSteps.js';
import { stepSchema } from '@ride/common/schemas/rides.js';
import { useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useApiForm } from '../../hooks/forms/forms';
import { useDriverPosition, useRideStep } from '../../hooks/rides/rides';
import { completing } from '../../hooks/forms/saving';
import { useNow } from '../../hooks/screen/time';
import { Button, ChoiceRow, FormError, Inline, Sheet, SubmitButton, Text, TextField } from '../ui';

// The reasons that take a note, and who reads it.
const NOTE_READERS = {
  other: 'The other person can read this.',
  felt_unsafe: 'Only our staff read this, as a safety report.',
};

function consequenceOf(role, reason) {
  if (role === 'passenger') return 'Cancelling is free. Your driver is told at once.';
  if (countsAgainstDriver({ step: 'cancel', actor: role, reason }))
    return 'Cancelling lowers your trust score, unless you felt unsafe or the passenger did not show up.';
  return 'This does not affect your trust score.';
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
  const notesByReason = useRef({});

  // Each reason keeps its own note, so one that is out of sight is never sent to anyone.
  function choose(code) {
    notesByReason.current[reason] = form.getValues('note');
    form.setValue('note', notesByReason.current[code] ?? '');
    form.setValue('reason', code);
  }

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
      <Text>{consequenceOf(ride.role, reason)}</Text>
      <View role="radiogroup" aria-label="Reason">
        {Object.entries(CANCEL_REASONS[ride.role]).map(([code, label]) => (
          <ChoiceRow
            key={code}
            title={label}
            {...(code === 'no_show' && { subtitle: noShowHint, disabled: Boolean(noShowHint) })}
            {...(code === 'felt_unsafe' && {
              subtitle: 'Blocks this passenger. They see only that you cancelled.',
            })}
            selected={code === reason}
            onPress={() => choose(code)}
          />
        ))}
      </View>
      {reason in NOTE_READERS && (
        <TextField
          form={form}
          autoFocus
          name="note"
          label="What happened? (optional)"
          hint={NOTE_READERS[reason]}
        />
      )}
    </Sheet>
  );
}
