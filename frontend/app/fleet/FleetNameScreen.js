import { fleetSchema } from '@ride/common/schemas/fleets.js';
import { WithFleet } from '../../components/fleet/WithFleet';
import { Screen, SubmitBar, TextField } from '../../components/ui';
import { useCreateFleet, useRenameFleet } from '../../hooks/fleets/fleets';
import { useScreenForm } from '../../hooks/forms/saving';

function NameForm({ name = '', write, label }) {
  const form = useScreenForm({ schema: fleetSchema, defaultValues: { name }, write });
  return (
    <Screen white footer={<SubmitBar form={form} label={label} />}>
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

export const CreateFleetScreen = () => <NameForm write={useCreateFleet()} label="Create fleet" />;

const Renaming = ({ fleet }) => (
  <NameForm name={fleet.name} write={useRenameFleet(fleet.id)} label="Save name" />
);

export const RenameFleetScreen = () => <WithFleet screen={Renaming} />;
