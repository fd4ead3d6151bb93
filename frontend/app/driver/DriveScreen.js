import { formatMoney, ratePerUnit } from '@ride/common/fare.js';
import { countOf } from '@ride/common/text.js';
import { useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { OnlineCard } from '../../components/driving/OnlineCard';
import { RequestCard } from '../../components/driving/RequestCard';
import { RideCard } from '../../components/ride/RideCard';
import { Banner, Card, QueryState, Row, RowGroup, Screen, Section } from '../../components/ui';
import { refresh } from '../../hooks/server/api';
import { CoverWarning } from '../../components/wallet/CoverWarning';
import { useDrivenVehicle, useDriverSummary, useMyOffer } from '../../hooks/rides/driving';
import { useOpen } from '../../hooks/screen/navigation';
import { useRegion } from '../../hooks/account/region';
import {
  isWaitingRequest,
  RECHECK_MS,
  useCurrentRide,
  useLiveRides,
} from '../../hooks/rides/rides';
import { describeCar } from '../../utils/rides';

// Roughly what the header and the tab bar take from the window.
const BARS_HEIGHT = 180;

function Requests({ scroller }) {
  const query = useLiveRides({ refetchInterval: RECHECK_MS });
  const room = useWindowDimensions().height - BARS_HEIGHT;
  // Oldest first: it runs out soonest, and a new one never moves a button under a thumb.
  const requests = query.data?.filter(isWaitingRequest).reverse() ?? [];

  // A request runs out in a minute, so its buttons must not arrive below the fold.
  function reveal({ nativeEvent: { layout } }) {
    const toEnd = layout.y + layout.height - room;
    const y = requests.length > 1 ? Math.min(layout.y, toEnd) : toEnd;
    if (y > 0) scroller.current?.scrollTo({ y });
  }

  return (
    <View onLayout={reveal}>
      <Section title="Requests">
        <QueryState query={query}>
          {() =>
            requests.length ? (
              requests.map((ride) => <RequestCard key={ride.id} ride={ride} />)
            ) : (
              <Card large>
                <Row
                  icon="radar"
                  title="Waiting for requests"
                  subtitle="A new one shows here, and you have a minute to answer."
                />
              </Card>
            )
          }
        </QueryState>
      </Section>
    </View>
  );
}

const describeStanding = ({ trustScore, trustedByCount }) =>
  `${trustScore} of 100${trustedByCount ? `, trusted by ${countOf(trustedByCount, 'passenger')}` : ''}`;

function OfferRows({ offer: { baseFare, farePerKm, currency } }) {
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
        />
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
  const query = useMyOffer({
    refetchInterval: ({ state }) => Boolean(state.data?.online) && RECHECK_MS,
  });
  const scroller = useRef(null);

  return (
    <Screen scrollRef={scroller} onRefresh={refresh}>
      <QueryState query={query}>
        {(offer) => (
          <>
            <OnlineCard offer={offer} />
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
            {offer.online && !ride && <Requests scroller={scroller} />}
            <CoverWarning vehicleId={offer.vehicleId} />
            <OfferRows offer={offer} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
