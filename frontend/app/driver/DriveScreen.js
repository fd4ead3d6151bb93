import { formatMoney, ratePerUnit } from '@ride/common/fare.js';
import { countOf } from '@ride/common/text.js';
import { OnlineCard } from '../../components/driving/OnlineCard';
import { PortraitQuestion } from '../../components/portrait/PortraitChoice';
import { RingSwitch } from '../../components/requests/RingSwitch';
import { RideCard } from '../../components/ride/RideCard';
import {
  Banner,
  Chip,
  Inline,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Section,
} from '../../components/ui';
import { CoverWarning } from '../../components/wallet/CoverWarning';
import { useRegion } from '../../hooks/account/region';
import { useDrivenVehicle, useDriverSummary, useMyOffer } from '../../hooks/rides/driving';
import { useCurrentRide } from '../../hooks/rides/rides';
import { useOpen } from '../../hooks/screen/navigation';
import { describeCar } from '../../utils/rides';

const COVERED = { tone: 'good', icon: 'shield-check', label: 'Covered today' };
const UNCOVERED = { tone: 'bad', icon: 'shield-alert', label: 'Not covered' };

const Waiting = () => (
  <Section title="Requests">
    <RowGroup>
      <Row
        icon="radar"
        title="Waiting for requests"
        subtitle="One opens over any screen, and you have a minute to answer."
      />
      <RingSwitch />
    </RowGroup>
  </Section>
);

const describeStanding = ({ trustScore, trustedByCount }) =>
  `${trustScore} of 100${trustedByCount ? `, trusted by ${countOf(trustedByCount, 'passenger')}` : ''}`;

function OfferRows({ offer: { baseFare, farePerKm, currency, cover } }) {
  const open = useOpen();
  const { units } = useRegion();
  const vehicle = useDrivenVehicle();
  const summary = useDriverSummary().data;
  const fares =
    baseFare &&
    farePerKm &&
    `${formatMoney(baseFare, currency)} + ${formatMoney(ratePerUnit(farePerKm, units), currency)} per ${units}`;
  return (
    <Section title="Your offer">
      <RowGroup>
        <Row
          icon="car-side"
          title="Vehicles"
          subtitle={vehicle ? `${describeCar(vehicle)}, ${vehicle.plate}` : 'None yet'}
          onPress={() => open('Vehicles')}
        >
          {vehicle && (
            <Inline>
              <Chip {...(cover.covered ? COVERED : UNCOVERED)} />
            </Inline>
          )}
        </Row>
        <Row
          icon="cash"
          title="Fares"
          subtitle={fares ?? 'Not set yet'}
          onPress={() => open('Fares')}
        />
        <Row
          icon="shield-check-outline"
          title="Trust score"
          subtitle={summary && describeStanding(summary)}
          onPress={() => open('TrustScore')}
        />
      </RowGroup>
    </Section>
  );
}

export function DriveScreen() {
  const ride = useCurrentRide();
  const query = useMyOffer();

  return (
    <Screen>
      <QueryState query={query}>
        {(offer) => (
          <>
            <OnlineCard key={offer.cover.vehicleId} offer={offer} />
            {offer.silent && (
              <Banner
                tone="bad"
                title="Passengers cannot see you"
                message="Your position is not reaching us. Check that location is on and allowed."
              />
            )}
            {ride && (
              <Section title="Current ride">
                <RideCard large selected ride={ride} />
              </Section>
            )}
            {offer.online && !ride && (
              <>
                <PortraitQuestion />
                <Waiting />
              </>
            )}
            <CoverWarning vehicleId={offer.cover.vehicleId} />
            <OfferRows offer={offer} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
