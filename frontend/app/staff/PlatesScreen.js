import { useState } from 'react';
import { ListControls } from '../../components/account/ListControls';
import { Card, Divider, EmptyState, Row, Screen, Stack } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { PlateHolder } from '../../components/vehicles/PlateHolder';
import { useOpen } from '../../hooks/screen/navigation';
import { usePlateSearch } from '../../hooks/staff/admin';
import { describeVehicle } from '../../utils/documents';

const PROMPT = {
  icon: 'car-search-outline',
  title: 'Who holds a plate?',
  hint: 'Type it to see everyone who has added it, and who is online in it.',
};

const NO_MATCH = {
  icon: 'car-search-outline',
  title: 'No vehicle has this plate',
  hint: 'Type all of it. Spaces and dashes do not matter.',
};

function VehicleRecord({ vehicle }) {
  const open = useOpen();
  const openPerson = (userId) => open('User', { userId });
  const { ownerId, ownerName, fleetName } = vehicle;
  return (
    <Card>
      <Stack gap={0}>
        <Row
          icon="car-side"
          title={describeVehicle(vehicle)}
          subtitle={`Added by ${ownerName ?? 'an unnamed account'}${fleetName ? ` for ${fleetName}` : ''}`}
          onPress={() => openPerson(ownerId)}
        />
        <Divider />
        <PlateHolder vehicle={vehicle} onOpen={openPerson} />
      </Stack>
    </Card>
  );
}

export function PlatesScreen() {
  const [typed, setTyped] = useState('');
  const found = usePlateSearch(typed);
  return (
    <Screen scroll={false}>
      <ListControls
        search={{ label: 'Plate', value: typed, onChange: setTyped, autoCapitalize: 'characters' }}
      />
      {found.isEnabled ? (
        <PagedList
          query={found}
          empty={NO_MATCH}
          renderItem={(vehicle) => <VehicleRecord vehicle={vehicle} />}
        />
      ) : (
        <EmptyState {...PROMPT} />
      )}
    </Screen>
  );
}
