import { vehicleSchema } from '@ride/common/schemas/driving.js';
import { Screen, SubmitBar, TextField } from '../../components/ui';
import { useScreenForm } from '../../hooks/forms/saving';
import { useAddVehicle } from '../../hooks/wallet/vehicles';

export function AddVehicleScreen({ route }) {
  const form = useScreenForm({
    schema: vehicleSchema,
    write: useAddVehicle(),
    defaultValues: {
      make: '',
      model: '',
      colour: '',
      plate: '',
      seats: '4',
      fleetId: route.params?.fleetId,
    },
  });
  return (
    <Screen white footer={<SubmitBar form={form} label="Save vehicle" />}>
      <TextField form={form} name="make" label="Make" placeholder="Toyota" autoCapitalize="words" />
      <TextField
        form={form}
        name="model"
        label="Model"
        placeholder="Prius"
        autoCapitalize="words"
      />
      <TextField form={form} name="colour" label="Colour" placeholder="Silver" />
      <TextField
        form={form}
        name="plate"
        label="Plate"
        hint="A passenger sees it only once their ride is accepted."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField form={form} name="seats" label="Passenger seats" inputMode="numeric" />
    </Screen>
  );
}
