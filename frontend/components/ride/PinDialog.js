import { PIN_DIGITS } from '@ride/common/limits.js';
import { stepSchema } from '@ride/common/schemas/rides.js';
import { StyleSheet } from 'react-native';
import { useApiForm } from '../../hooks/forms/forms';
import { useRideStep } from '../../hooks/rides/rides';
import { completing } from '../../hooks/forms/saving';
import { Dialog, FormError, TextField } from '../ui';

const pinSchema = stepSchema.shape({ pin: stepSchema.fields.pin.required() });

export function PinDialog({ ride, onClose }) {
  const write = completing(useRideStep(ride.id), ({ pin }) => ({ pin, step: 'start' }));
  const form = useApiForm({
    schema: pinSchema,
    write,
    defaultValues: { pin: '' },
    onDone: onClose,
  });
  return (
    <Dialog
      visible
      icon="lock-outline"
      title="Enter the start PIN"
      message={`Ask ${ride.passenger.displayName} for the ${PIN_DIGITS} digits on their screen.`}
      confirmLabel="Start ride"
      write={write}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <TextField
        form={form}
        name="pin"
        label="PIN"
        autoFocus
        inputMode="numeric"
        inputStyle={styles.digits}
        onSubmitEditing={form.submit}
      />
      <FormError form={form} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  digits: { fontSize: 24, fontWeight: '800', letterSpacing: 8, textAlign: 'center' },
});
