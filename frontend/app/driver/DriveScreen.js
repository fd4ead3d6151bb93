import { formatMoney, ratePerUnit } from '@ride/common/fare.js';
import { countOf } from '@ride/common/text.js';
import { OnlineCard } from '../../components/driving/OnlineCard';
import { MessageAlert } from '../../components/messages/MessageAlert';
import { PortraitQuestion } from '../../components/portrait/PortraitChoice';
import { PushWarning } from '../../components/requests/PushWarning';
import { RingSwitch } from '../../components/requests/RingSwitch';
import { RideCard } from '../../components/ride/RideCard';
import { Chip, Inline, QueryState, Row, RowGroup, Screen, Section } from '../../components/ui';
import { CoverWarning } from '../../components/wallet/CoverWarning';
import { useOnline } from '../../context/connectivity';
import { useRegion } from '../../hooks/account/region';
import { useDrivenVehicle, useDriverSummary, useMyOffer } from '../../hooks/rides/driving';
import { useCurrentRide } from '../../hooks/rides/rides';
import { useOpen } from '../../hooks/screen/navigation';
import { describeCar } from '../../utils/rides';

const COVERED = { tone: 'good', icon: 'shield-check', label: 'Covered today' };
const UNCOVERED = { tone: 'bad', icon: 'shield-alert', label: 'Not covered' };

const BOOKABLE = {
  icon: 'access-point',
  tone: 'good',
  title: 'You are online',
  subtitle: 'Passengers nearby can book you. A request opens over any screen.',
};

/** Whether passengers can book this driver right now and, if not, why. */
function statusOf(offer, { connected, ride }) {
  const unseen = { icon: 'access-point-off', tone: 'bad' };
  if (!offer.online) {
    const subtitle = offer.farePerKm
      ? 'Go online to receive requests.'
      : 'Set your fares, then go online.';
    return { icon: 'power', tone: 'neutral', title: 'You are offline', subtitle };
  }
  if (!connected)
    return {
      ...unseen,
      title: 'No connection',
      subtitle: 'Requests cannot reach you until it is back.',
    };
  if (offer.silent) {
    const subtitle = 'Your position is not reaching us. Check that location is on and allowed.';
    return { ...unseen, title: 'Passengers cannot see you', subtitle };
  }
  return ride ? { ...BOOKABLE, subtitle: 'Nobody can book you until this ride ends.' } : BOOKABLE;
}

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
  const connected = useOnline();

  return (
    <Screen>
      <QueryState query={query}>
        {(offer) => (
          <>
            <OnlineCard
              key={offer.cover.vehicleId}
              offer={offer}
              status={statusOf(offer, { connected, ride })}
            />
            {ride && (
              <Section title="Current ride">
                <RideCard large selected ride={ride} />
                <MessageAlert ride={ride} />
              </Section>
            )}
            {offer.online && !ride && (
              <>
                <PushWarning />
                <PortraitQuestion />
                <RowGroup>
                  <RingSwitch />
                </RowGroup>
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
