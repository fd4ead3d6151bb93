import { stepSchema } from '@ride/common/schemas/rides.js';
import { useApiForm } from '../../hooks/forms/forms';
import { completing } from '../../hooks/forms/saving';
import { useRideStep } from '../../hooks/rides/rides';
import { Dialog, FormError, TextField } from '../ui';

const FELT_UNSAFE = { step: 'complete', reason: 'felt_unsafe' };

/** A frightened driver's way out of a ride that has started. */
export function UnsafeDialog({ ride, onClose }) {
  const write = completing(useRideStep(ride.id), ({ note }) => ({ ...FELT_UNSAFE, note }));
  const form = useApiForm({
    schema: stepSchema,
    write,
    defaultValues: { note: '' },
    onDone: onClose,
  });
  return (
    <Dialog
      visible
      destructive
      icon="shield-alert-outline"
      title="End the ride here?"
      message="This blocks the passenger and tells our staff. The passenger sees an ordinary end to the ride, and your score is not affected."
      confirmLabel="End ride"
      cancelLabel="Keep going"
      write={write}
      onConfirm={form.submit}
      onCancel={onClose}
    >
      <TextField form={form} name="note" label="What happened? (optional)" />
      <FormError form={form} />
    </Dialog>
  );
}
