import { describeCar } from '../../utils/rides';
import { describeBar, summariseVehicle } from '../../utils/wallet';
import { ChipLine } from '../account/PersonCard';
import { Row } from '../ui';

const BARRED = { label: 'Not available', icon: 'car-off', tone: 'bad' };

/** A vehicle, with whether the wallet covers it and what is missing. Takes a Row's props. */
export function VehicleRow({ wallet, vehicle, ...row }) {
  const { plate, fleetName, ownerId, barredBy, holder } = vehicle;
  const { shortfalls, ...cover } = summariseVehicle(wallet, vehicle);
  const faults = barredBy ? [`${describeBar(barredBy)}.`] : shortfalls.map((one) => one.sentence);
  const whose = ownerId === wallet.holderId ? plate : `${plate} · ${fleetName}`;
  return (
    <Row
      icon="car-side"
      title={describeCar(vehicle)}
      subtitle={[whose, ...faults].join('\n')}
      meaning={vehicle.id}
      {...row}
    >
      <ChipLine
        chips={[
          barredBy ? BARRED : cover,
          holder && { label: `${holder.name} is online`, icon: 'access-point', tone: 'waiting' },
        ]}
      />
    </Row>
  );
}
