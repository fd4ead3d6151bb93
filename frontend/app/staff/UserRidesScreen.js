import { RouteDots } from '../../components/places/RouteDots';
import { Card, Chip, Inline, Screen, Stack, Text } from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useRidesOf } from '../../hooks/staff/admin';
import { formatMoment } from '../../utils/dates';
import { STATUS_CHIPS, fareOf } from '../../utils/rides';

const EMPTY = {
  icon: 'history',
  title: 'No rides',
  hint: 'This person has neither booked nor driven one.',
};

const RecordedRide = ({ ride }) => (
  <Card role="article">
    <Inline>
      <Stack grow gap={2}>
        <Text variant="row">{`As ${ride.role}`}</Text>
        <Text variant="meta">{formatMoment(ride.createdAt)}</Text>
      </Stack>
      <Chip {...STATUS_CHIPS[ride.status]} />
    </Inline>
    <RouteDots trip={ride} lines={0} />
    <Inline justify="space-between">
      <Text selectable>{ride.plate}</Text>
      <Text variant="section">{fareOf(ride)}</Text>
    </Inline>
  </Card>
);

/** Apart from the person's page, because every look at it is audited. */
export function UserRidesScreen({ route }) {
  return (
    <Screen scroll={false}>
      <PagedList
        query={useRidesOf(route.params.userId)}
        empty={EMPTY}
        renderItem={(ride) => <RecordedRide ride={ride} />}
        // Its rows hold no controls, so a keyboard needs the list itself to scroll it.
        tabIndex={0}
      />
    </Screen>
  );
}
