import { vehicleSchema } from '@ride/common/schemas/driving.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useMode } from '../../context/mode';
import { useOwnFleets } from '../../hooks/fleets/fleets';
import { useApiForm } from '../../hooks/forms/forms';
import { completing } from '../../hooks/forms/saving';
import { useAddVehicle, useVehicles } from '../../hooks/wallet/vehicles';
import { NO_VEHICLE } from '../../utils/documentForm';
import { describeVehicle } from '../../utils/documents';
import { Select, Sheet, SubmitBar } from '../ui';
import { BLANK_VEHICLE, VehicleFields } from '../vehicles/VehicleFields';

const NEW_VEHICLE = { value: 'new', label: 'Add a vehicle', icon: 'plus' };

const WITHOUT_VEHICLE = {
  insurance: {
    value: NO_VEHICLE,
    label: 'Any car I drive',
    hint: 'Only if the policy says so. A reviewer checks this.',
    icon: 'car-multiple',
  },
  other: { value: NO_VEHICLE, label: 'Not for a vehicle', icon: 'account-outline' },
};

/** What was typed is kept if the sheet is closed. An operator's vehicle goes to their fleet. */
function AddVehicleSheet({ visible, onAdded, onClose }) {
  const operates = useMode().mode === 'fleet_operator';
  const { fleet } = useOwnFleets({ enabled: operates });
  const fleetId = operates ? fleet?.id : undefined;
  const form = useApiForm({
    schema: vehicleSchema,
    defaultValues: BLANK_VEHICLE,
    write: completing(useAddVehicle(), (vehicle) => ({ ...vehicle, fleetId })),
    onDone({ id }) {
      form.reset();
      onAdded(id);
      onClose();
    },
  });
  return (
    <Sheet
      title="Add a vehicle"
      visible={visible}
      onClose={onClose}
      footer={<SubmitBar form={form} label="Save vehicle" />}
    >
      <VehicleFields form={form} />
    </Sheet>
  );
}

/** The document form's `vehicleId`: which car a paper of this `type` is for. */
export function VehicleChoice({ form, type }) {
  const { field, fieldState } = useController({ control: form.control, name: 'vehicleId' });
  const [adding, setAdding] = useState(false);
  const vehicles = (useVehicles().data ?? []).map((vehicle) => ({
    value: vehicle.id,
    label: describeVehicle(vehicle),
    hint: vehicle.fleetName ?? undefined,
    icon: 'car-side',
  }));
  const without = WITHOUT_VEHICLE[type];
  return (
    <>
      <Select
        label="Vehicle"
        placeholder="Which car is it for?"
        options={[...vehicles, without, NEW_VEHICLE].filter(Boolean)}
        value={field.value}
        onChange={(value) =>
          value === NEW_VEHICLE.value ? setAdding(true) : field.onChange(value)
        }
        hint={field.value === NO_VEHICLE ? without?.hint : undefined}
        error={fieldState.error?.message}
      />
      <AddVehicleSheet visible={adding} onAdded={field.onChange} onClose={() => setAdding(false)} />
    </>
  );
}
