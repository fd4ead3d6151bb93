import { vehicleSchema } from '@ride/common/schemas/driving.js';
import { useState } from 'react';
import { useApiForm } from '../../hooks/forms/forms';
import { useCorrectVehicle } from '../../hooks/wallet/vehicles';
import { Button, Sheet, SubmitBar, Text } from '../ui';
import { VehicleFields } from './VehicleFields';

const schema = vehicleSchema.omit(['plate', 'fleetId']);

export function CorrectVehicleButton({ vehicle: { id, make, model, colour, seats } }) {
  const [editing, setEditing] = useState(false);
  const close = () => setEditing(false);
  const write = useCorrectVehicle(id);
  const form = useApiForm({ schema, values: { make, model, colour, seats }, write, onDone: close });
  return (
    <>
      <Button
        variant="secondary"
        icon="pencil-outline"
        label="Correct its details"
        disabled={write.disabled}
        onPress={() => setEditing(true)}
      />
      <Sheet
        title="Correct its details"
        visible={editing}
        onClose={close}
        footer={<SubmitBar form={form} label="Save" />}
      >
        <Text>Its documents stay with it. For a different plate, add another vehicle.</Text>
        <VehicleFields form={form} withPlate={false} />
      </Sheet>
    </>
  );
}
