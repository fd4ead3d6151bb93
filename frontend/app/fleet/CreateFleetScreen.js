import { fleetSchema } from '@ride/common/schemas/fleets.js';
import { Screen, SubmitBar, TextField } from '../../components/ui';
import { useCreateFleet } from '../../hooks/fleets/fleets';
import { useScreenForm } from '../../hooks/forms/saving';

export function CreateFleetScreen() {
  const form = useScreenForm({
    schema: fleetSchema,
    defaultValues: { name: '' },
    write: useCreateFleet(),
  });
  return (
    <Screen white footer={<SubmitBar form={form} label="Create fleet" />}>
      <TextField
        form={form}
        name="name"
        label="Fleet name"
        hint="Drivers see this in their invite."
        autoFocus
        autoCapitalize="words"
        autoComplete="organization"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
