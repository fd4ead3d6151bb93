import { countOf } from '@ride/common/text.js';
import { useConfirm } from '../../context/feedback';
import { useUser } from '../../context/session';
import { useOpen } from '../../hooks/screen/navigation';
import { useRemoveVehicle, useVehicles } from '../../hooks/wallet/vehicles';
import { describeCar } from '../../utils/rides';
import { Button, EmptyState, IconButton, QueryState, Row, RowGroup, Screen } from '../ui';

function VehicleRow({ vehicle, chosen, onChoose, disabled }) {
  const { id: userId } = useUser();
  const confirm = useConfirm();
  const remove = useRemoveVehicle();
  const name = describeCar(vehicle);

  async function askToRemove() {
    const agreed = await confirm({
      title: 'Remove this vehicle?',
      message: `${name}, ${vehicle.plate}. Its documents and past rides are kept.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (agreed) remove.run(vehicle.id);
  }

  return (
    <Row
      icon={chosen ? 'check' : 'car-side'}
      tone={chosen ? 'ink' : 'neutral'}
      title={name}
      subtitle={[vehicle.plate, countOf(vehicle.seats, 'seat'), onChoose && vehicle.fleetName]
        .filter(Boolean)
        .join(' · ')}
      right={null}
      {...(onChoose && { 'aria-pressed': chosen, disabled, onPress: () => onChoose(vehicle) })}
      action={
        vehicle.ownerId === userId && (
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            color="muted"
            label={`Remove ${vehicle.plate}`}
            disabled={remove.disabled}
            onPress={askToRemove}
          />
        )
      }
    />
  );
}

/** A whole screen of vehicles: one fleet's, or all that the user can drive. `children` lead it. */
export function VehicleList({ fleetId, chosenId, children, ...choosing }) {
  const open = useOpen();
  const query = useVehicles();
  const vehicles = query.data?.filter((vehicle) => !fleetId || vehicle.fleetId === fleetId);
  const add = {
    label: 'Add a vehicle',
    icon: 'plus',
    onPress: () => open('AddVehicle', { fleetId }),
  };

  return (
    <Screen onRefresh={query.refetch} footer={vehicles?.length > 0 && <Button {...add} />}>
      <QueryState query={query}>
        {() =>
          vehicles.length ? (
            <>
              {children}
              <RowGroup>
                {vehicles.map((vehicle) => (
                  <VehicleRow
                    key={vehicle.id}
                    vehicle={vehicle}
                    chosen={vehicle.id === chosenId}
                    {...choosing}
                  />
                ))}
              </RowGroup>
            </>
          ) : (
            <EmptyState
              icon="car-outline"
              title="No vehicles yet"
              hint={
                fleetId
                  ? 'Your drivers can go online in any vehicle that you add here.'
                  : 'Add the car that you drive, so that passengers know what to look for.'
              }
              action={add}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
