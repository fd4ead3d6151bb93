import { useOpen } from '../../hooks/screen/navigation';
import { accountName } from '../../utils/accounts';
import { formatMoment } from '../../utils/dates';
import { fareOf, statusChipOf } from '../../utils/rides';
import { Bubble } from '../messages/Bubble';
import { RouteDots } from '../places/RouteDots';
import { CarLine } from '../ride/OtherParty';
import { RideTimeline } from '../ride/RideTimeline';
import { Avatar, Card, Chip, Divider, Inline, Row, RowGroup, Section, Text } from '../ui';
import { CarPosition } from './CarPosition';

const ROLE_LABELS = { passenger: 'Passenger', driver: 'Driver' };

function Message({ ride, message: { senderId, text, createdAt, withheld } }) {
  const fromDriver = senderId === ride.driver.id;
  const name = accountName(fromDriver ? ride.driver : ride.passenger);
  const caption = [name, formatMoment(createdAt), withheld && 'Reached only staff'];
  return <Bubble mine={fromDriver} text={text} caption={caption.filter(Boolean).join(' · ')} />;
}

/** A ride and its messages, as the staff on its report see them. */
export function ReportedRide({ ride, messages }) {
  const open = useOpen();
  return (
    <>
      {ride.driverPosition && <CarPosition ride={ride} />}
      <Section title="People">
        <RowGroup>
          {Object.entries(ROLE_LABELS).map(([role, label]) => (
            <Row
              key={role}
              left={<Avatar name={accountName(ride[role])} />}
              title={accountName(ride[role])}
              subtitle={label}
              onPress={() => open('User', { userId: ride[role].id })}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title="Ride">
        <Card>
          <Inline wrap justify="space-between">
            <Chip {...statusChipOf(ride)} />
            <Text variant="meta">{`${formatMoment(ride.createdAt)} · ${fareOf(ride)}`}</Text>
          </Inline>
          <RouteDots trip={ride} lines={0} />
          <CarLine vehicle={ride.vehicle} />
          {ride.note && <Text color="muted">{`Note: ${ride.note}`}</Text>}
          <Divider />
          <RideTimeline ride={ride} />
        </Card>
      </Section>
      <Section title="Messages">
        {messages.map((message) => (
          <Message key={message.id} ride={ride} message={message} />
        ))}
        {!messages.length && (
          <Card>
            <Text color="muted">They sent each other no messages.</Text>
          </Card>
        )}
      </Section>
    </>
  );
}
