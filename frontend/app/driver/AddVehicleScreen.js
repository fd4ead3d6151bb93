import { vehicleSchema } from '@ride/common/schemas/driving.js';
import { Screen, SubmitBar } from '../../components/ui';
import { BLANK_VEHICLE, VehicleFields } from '../../components/vehicles/VehicleFields';
import { useScreenForm } from '../../hooks/forms/saving';
import { useAddVehicle } from '../../hooks/wallet/vehicles';

export function AddVehicleScreen({ route }) {
  const form = useScreenForm({
    schema: vehicleSchema,
    write: useAddVehicle(),
    defaultValues: { ...BLANK_VEHICLE, fleetId: route.params?.fleetId },
  });
  return (
    <Screen white footer={<SubmitBar form={form} label="Save vehicle" />}>
      <VehicleFields form={form} />
    </Screen>
  );
}
