import { DRIVER_MODES } from '@ride/common/accounts.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { EarningsCard } from '../../components/driving/EarningsCard';
import { RideCard } from '../../components/ride/RideCard';
import { Screen, Segments } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useMode } from '../../context/mode';
import { useOpen } from '../../hooks/screen/navigation';
import { useRideHistory } from '../../hooks/rides/rides';
import { space } from '../../theme';

const FILTERS = [
  { value: undefined, label: 'All', empty: 'No rides yet' },
  { value: 'completed', label: 'Completed', empty: 'No completed rides' },
  { value: 'not_completed', label: 'Cancelled', empty: 'No cancelled or declined rides' },
];

const STARTS = {
  passenger: {
    hint: 'Rides that you book will be listed here.',
    label: 'Book a ride',
    screen: 'Home',
  },
  driver: { hint: 'Go online to receive requests.', label: 'Start driving', screen: 'Drive' },
};

export function RidesScreen() {
  const open = useOpen();
  const role = DRIVER_MODES.includes(useMode().mode) ? 'driver' : 'passenger';
  const [status, setStatus] = useState();
  const { hint, label, screen } = STARTS[role];
  return (
    <Screen scroll={false}>
      <Segments
        label="Rides shown"
        options={FILTERS}
        value={status}
        onChange={setStatus}
        style={styles.filters}
      />
      <PagedList
        query={useRideHistory({ role, status })}
        header={role === 'driver' ? <EarningsCard /> : undefined}
        renderItem={(ride) => <RideCard ride={ride} />}
        empty={{
          icon: 'car-clock',
          title: FILTERS.find(({ value }) => value === status).empty,
          ...(!status && { hint, action: { label, onPress: () => open(screen) } }),
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { margin: space.gutter, marginBottom: 0 } });
