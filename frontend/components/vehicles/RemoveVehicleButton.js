import { useConfirm, useToast } from '../../context/feedback';
import { useRemoveVehicle } from '../../hooks/wallet/vehicles';
import { describeVehicle } from '../../utils/documents';
import { Button } from '../ui';

export function RemoveVehicleButton({ vehicle, onRemoved }) {
  const confirm = useConfirm();
  const toast = useToast();
  const remove = useRemoveVehicle();

  async function ask() {
    const agreed = await confirm({
      title: 'Remove this vehicle?',
      message: `${describeVehicle(vehicle)}. Its documents stop counting, even if you add it again. Past rides are kept.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!agreed) return;
    remove.run(vehicle.id, () => {
      toast.show({ title: 'Vehicle removed' });
      onRemoved();
    });
  }

  return (
    <Button
      variant="destructive"
      icon="trash-can-outline"
      label={`Remove ${vehicle.plate}`}
      write={remove}
      onPress={ask}
    />
  );
}
