import { spellDate } from '@ride/common/calendar.js';
import { COMPLIANCE_STATES, describeCause } from '@ride/common/compliance.js';
import { DOCUMENT_TYPES, nameOf } from '@ride/common/documents.js';
import { EXPIRING_DAYS } from '@ride/common/limits.js';
import { PersonCard } from '../../components/account/PersonCard';
import { WithFleet } from '../../components/fleet/WithFleet';
import {
  Card,
  IconButton,
  Inline,
  Screen,
  Section,
  Stack,
  StatTile,
  Text,
} from '../../components/ui';
import { PagedList } from '../../components/ui/PagedList';
import { useCompliance } from '../../hooks/fleets/fleets';
import { useOpen } from '../../hooks/screen/navigation';
import { space } from '../../theme';
import { DOCUMENT_STATES, describeVehicle, spellDaysLeft } from '../../utils/documents';
import { COMPLIANCE_LOOKS, NOT_VERIFIED, memberName } from '../../utils/fleets';

const TILE_ROWS = [COMPLIANCE_STATES.slice(0, 2), COMPLIANCE_STATES.slice(2)];

const NOTHING_EXPIRING = {
  icon: 'calendar-check-outline',
  title: 'Nothing is about to expire',
  hint: `A document shows here for its last ${EXPIRING_DAYS} days, until it is renewed.`,
};

function Counts({ fleet, counts }) {
  const open = useOpen();
  return (
    <Card>
      <Inline>
        <Text variant="section" heading style={{ flex: 1 }}>
          {fleet.name}
        </Text>
        <IconButton
          icon="pencil-outline"
          label="Rename fleet"
          onPress={() => open('RenameFleet')}
        />
      </Inline>
      <Stack gap={space.sm}>
        {TILE_ROWS.map((states) => (
          <Inline key={states[0]}>
            {states.map((compliance) => (
              <StatTile
                key={compliance}
                {...COMPLIANCE_LOOKS[compliance]}
                value={counts[compliance]}
                onPress={() => open('Roster', { compliance })}
              />
            ))}
          </Inline>
        ))}
      </Stack>
    </Card>
  );
}

/** A member's document, or one of the fleet's own, which opens so that it can be renewed. */
function ExpiringDocument({ document }) {
  const open = useOpen();
  const { id, type, driverId, legalName, vehicle, expiryDate, daysLeft } = document;
  const owner = vehicle ? describeVehicle(vehicle) : 'Every car in the fleet';
  const subject = driverId ? nameOf(document, vehicle) : DOCUMENT_TYPES[type].label;
  return (
    <PersonCard
      icon={DOCUMENT_TYPES[type].icon}
      name={driverId ? memberName(document) : owner}
      detail={`${subject} expires ${spellDate(expiryDate)}`}
      chips={[
        { ...DOCUMENT_STATES.expiring, label: spellDaysLeft(daysLeft) },
        driverId && !legalName && NOT_VERIFIED,
      ]}
      onPress={driverId ? undefined : () => open('Document', { documentId: id })}
    />
  );
}

function UncoveredVehicle({ vehicle }) {
  const open = useOpen();
  return (
    <PersonCard
      icon="car-off"
      name={describeVehicle(vehicle)}
      detail={vehicle.causes.map(describeCause).join('\n')}
      chips={[{ label: 'Not covered by the fleet', icon: 'shield-off', tone: 'bad' }]}
      onPress={() => open('Vehicle', { vehicleId: vehicle.id })}
    />
  );
}

function Entry({ item }) {
  if (item.title) return <Section title={item.title} style={{ marginTop: space.xs }} />;
  return item.causes ? <UncoveredVehicle vehicle={item} /> : <ExpiringDocument document={item} />;
}

const underTitle = (title, items = []) => (items.length ? [{ id: title, title }, ...items] : []);

function Compliance({ fleet }) {
  const query = useCompliance(fleet.id);
  const { counts, uncoveredVehicles, expiring } = query.data ?? {};
  const items = [
    ...underTitle('Cars that are not covered', uncoveredVehicles),
    ...underTitle(`Expiring within ${EXPIRING_DAYS} days`, expiring),
  ];
  return (
    <Screen scroll={false}>
      <PagedList
        query={{ ...query, items }}
        empty={NOTHING_EXPIRING}
        header={<Counts fleet={fleet} counts={counts} />}
        renderItem={(item) => <Entry item={item} />}
      />
    </Screen>
  );
}

export const ComplianceScreen = (props) => <WithFleet screen={Compliance} {...props} />;
