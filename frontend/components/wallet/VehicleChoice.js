import { vehicleSchema } from '@ride/common/schemas/driving.js';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useMode } from '../../context/mode';
import { useUser } from '../../context/session';
import { useOwnFleets } from '../../hooks/fleets/fleets';
import { useApiForm } from '../../hooks/forms/forms';
import { completing } from '../../hooks/forms/saving';
import { useAddVehicle } from '../../hooks/wallet/vehicles';
import { fleetChoice, NO_VEHICLE, vehicleWithPlate } from '../../utils/documentForm';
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
function AddVehicleSheet({ visible, plate = '', onAdded, onClose }) {
  const operates = useMode().mode === 'fleet_operator';
  const { fleet } = useOwnFleets({ enabled: operates });
  const fleetId = operates ? fleet?.id : undefined;
  const form = useApiForm({
    schema: vehicleSchema,
    values: { ...BLANK_VEHICLE, plate },
    resetOptions: { keepDirtyValues: true },
    write: completing(useAddVehicle(), (vehicle) => ({ ...vehicle, fleetId })),
    onDone({ id }) {
      form.reset(BLANK_VEHICLE, { keepDirtyValues: false });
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
export function VehicleChoice({ form, type, wallet, plateRead, hint }) {
  const { field, fieldState } = useController({ control: form.control, name: 'vehicleId' });
  const [adding, setAdding] = useState(false);
  const vehicles = wallet.vehicles.map((vehicle) => ({
    value: vehicle.id,
    label: describeVehicle(vehicle),
    hint: vehicle.fleetName ?? undefined,
    icon: 'car-side',
  }));
  const { fleets } = useOwnFleets({ enabled: useUser().modes.includes('fleet_operator') });
  const wholeFleets = (type === 'insurance' ? fleets : []).map(({ id, name }) => ({
    value: fleetChoice(id),
    label: fleets.length > 1 ? `Every car in ${name}` : 'Every car in the fleet',
    hint: 'Those added later too. Only if the policy says so. A reviewer checks this.',
    icon: 'car-multiple',
  }));
  const without = WITHOUT_VEHICLE[type];
  const rule = [...wholeFleets, without].find((option) => option?.value === field.value)?.hint;
  const carRead = plateRead && vehicleWithPlate(wallet, plateRead);
  const otherPlate = plateRead && carRead?.id !== field.value && `The photo shows ${plateRead}.`;
  return (
    <>
      <Select
        label="Vehicle"
        placeholder="Which car is it for?"
        options={[...wholeFleets, ...vehicles, without, NEW_VEHICLE].filter(Boolean)}
        value={field.value}
        onChange={(value) =>
          value === NEW_VEHICLE.value ? setAdding(true) : field.onChange(value)
        }
        hint={rule || otherPlate || hint}
        error={fieldState.error?.message}
      />
      <AddVehicleSheet
        visible={adding}
        plate={carRead ? '' : plateRead}
        onAdded={field.onChange}
        onClose={() => setAdding(false)}
      />
    </>
  );
}
