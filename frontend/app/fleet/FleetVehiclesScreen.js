import { VehicleList } from '../../components/driving/VehicleList';
import { WithFleet } from '../../components/fleet/WithFleet';
import { Text } from '../../components/ui';

const FleetVehicles = ({ fleet }) => (
  <VehicleList fleetId={fleet.id}>
    <Text>{`Any active driver of ${fleet.name} can go online in these.`}</Text>
  </VehicleList>
);

export const FleetVehiclesScreen = () => <WithFleet screen={FleetVehicles} />;
