import { useRemoveVehicle } from '../../hooks/wallet/vehicles';
import { describeVehicle } from '../../utils/documents';
import { ConfirmButton } from '../account/ConfirmButton';

export const RemoveVehicleButton = ({ vehicle, onRemoved }) => (
  <ConfirmButton
    icon="trash-can-outline"
    label={`Remove ${vehicle.plate}`}
    question={{
      title: 'Remove this vehicle?',
      message: `${describeVehicle(vehicle)}. Its documents stop counting, even if you add it again. Past rides are kept.`,
      confirmLabel: 'Remove',
    }}
    write={useRemoveVehicle(vehicle.id)}
    done="Vehicle removed"
    onDone={onRemoved}
  />
);
