import { lettersAndDigits } from '@ride/common/text.js';
import { useState } from 'react';
import { useOpen } from '../../hooks/screen/navigation';
import { useCanWrite } from '../../hooks/server/api';
import { useWallet } from '../../hooks/wallet/documents';
import { describeCar } from '../../utils/rides';
import { ListControls } from '../account/ListControls';
import { Button, RowGroup, Screen, Stack, Text } from '../ui';
import { PagedList } from '../ui/PagedList';

const SEARCH_FROM = 9;

const NO_MATCH = {
  icon: 'car-search-outline',
  title: 'No vehicles match',
  hint: 'Try part of a plate, a make or a model.',
};

/**
 * A whole screen of vehicles: one fleet's, or all that the user can drive.
 * - lead, children: shown above them; emptyHint: shown when there are none
 * - renderRow: gets a vehicle and the wallet
 */
export function VehicleList({ fleetId, lead, emptyHint, renderRow, children }) {
  const open = useOpen();
  const canWrite = useCanWrite();
  const { query, wallet } = useWallet();
  const [typed, setTyped] = useState('');
  const vehicles = wallet.vehicles.filter((vehicle) => !fleetId || vehicle.fleetId === fleetId);
  const items = vehicles.filter((vehicle) =>
    lettersAndDigits(describeCar(vehicle) + vehicle.plate).includes(lettersAndDigits(typed)),
  );
  const add = {
    label: 'Add a vehicle',
    icon: 'plus',
    disabled: !canWrite,
    onPress: () => open('AddVehicle', { fleetId }),
  };
  const none = { icon: 'car-outline', title: 'No vehicles yet', hint: emptyHint, action: add };

  return (
    <Screen scroll={false} footer={vehicles.length > 0 && <Button {...add} />}>
      {(vehicles.length >= SEARCH_FROM || typed !== '') && (
        <ListControls search={{ label: 'Search vehicles', value: typed, onChange: setTyped }} />
      )}
      <PagedList
        query={{ ...query, items }}
        header={
          items.length ? (
            <Stack>
              <Text>{lead}</Text>
              {children}
            </Stack>
          ) : undefined
        }
        empty={vehicles.length ? NO_MATCH : none}
        renderItem={(vehicle) => <RowGroup>{renderRow(vehicle, wallet)}</RowGroup>}
      />
    </Screen>
  );
}
