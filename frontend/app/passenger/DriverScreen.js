import { DOCUMENT_TYPES } from '@ride/common/documents.js';
import { countOf } from '@ride/common/text.js';
import { MarkActions } from '../../components/trusted/MarkActions';
import {
  Avatar,
  Card,
  Chip,
  Inline,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Section,
  Stack,
  StatTile,
  Text,
} from '../../components/ui';
import { useDriver } from '../../hooks/rides/offers';
import { space } from '../../theme';
import { labelOfCheck } from '../../utils/claim';
import { formatDay } from '../../utils/dates';
import { describeCar, spellUnrated } from '../../utils/rides';

function CheckRow({ name, passed }) {
  const label = labelOfCheck(name);
  const [state, how] =
    name === 'identity'
      ? ['approved', 'A reviewer compared their ID and selfie.']
      : [
          'current',
          `Reviewed, and in date today${DOCUMENT_TYPES[name]?.personal ? '' : ' for this car'}.`,
        ];
  return passed ? (
    <Row icon="check" tone="good" title={`${label} ${state}`} subtitle={how} />
  ) : (
    <Row icon="close" tone="bad" title={`${label} not ${state}`} />
  );
}

function Hero({ driver }) {
  const cleared = driver.verified && driver.covered;
  return (
    <Card large>
      <Stack align="center" gap={space.sm}>
        <Avatar name={driver.displayName} size={84} ringed />
        <Text variant="hero" heading center>
          {driver.displayName}
        </Text>
        <Chip
          icon={cleared ? 'check-decagram' : 'alert-circle'}
          tone={cleared ? 'good' : 'bad'}
          label={cleared ? 'Verified and covered today' : 'Cannot take rides at the moment'}
        />
        <Text variant="meta" center>
          {[
            `Joined ${formatDay(driver.memberSince)}`,
            driver.ridesTogether > 0 && `${countOf(driver.ridesTogether, 'ride')} with you`,
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Stack>
      <Inline>
        <StatTile value={driver.trustScore} label="Trust score" icon="shield-check" />
        <StatTile
          value={driver.ratingCount ? driver.ratingAverage.toFixed(1) : '–'}
          label={driver.ratingCount ? countOf(driver.ratingCount, 'rating') : spellUnrated(driver)}
          icon="star"
        />
        <StatTile
          value={driver.ridesCompleted}
          label={driver.ridesCompleted === 1 ? 'Ride' : 'Rides'}
          icon="car"
        />
      </Inline>
    </Card>
  );
}

export function DriverScreen({ route }) {
  const query = useDriver(route.params.driverId);
  return (
    <Screen>
      <QueryState query={query}>
        {(driver) => (
          <>
            <Hero driver={driver} />
            <Section title="What was checked">
              <RowGroup>
                {Object.entries(driver.checks).map(([name, passed]) => (
                  <CheckRow key={name} name={name} passed={passed} />
                ))}
              </RowGroup>
            </Section>
            {driver.vehicle && (
              <Section title="Vehicle">
                <RowGroup>
                  <Row
                    icon="car-side"
                    title={describeCar(driver.vehicle)}
                    subtitle={countOf(driver.vehicle.seats, 'passenger seat')}
                  />
                </RowGroup>
              </Section>
            )}
            <MarkActions driver={driver} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
