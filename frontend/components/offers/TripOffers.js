import { isActive } from '@ride/common/accounts.js';
import { OFFER_RADIUS_KM } from '@ride/common/limits.js';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOnline } from '../../context/connectivity';
import { useUser } from '../../context/session';
import { useBookingChoices, useOffers } from '../../hooks/rides/offers';
import { useRegion } from '../../hooks/account/region';
import { useCurrentRide } from '../../hooks/rides/rides';
import { shadows, space } from '../../theme';
import { sortOffers } from '../../utils/offers';
import { fareOf } from '../../utils/rides';
import { MapStage } from '../places/MapStage';
import { RouteDots } from '../places/RouteDots';
import { Banner, Button, Card, EmptyState, Icon, Inline, QueryState, Stack, Text } from '../ui';
import { ConfirmSheet } from './ConfirmSheet';
import { OfferCard } from './OfferCard';
import { OfferFilters } from './OfferFilters';

function NoDrivers({ seats, onAnySeats }) {
  const { distance } = useRegion();
  const who = seats > 1 ? `No car with ${seats} seats` : 'No driver';
  return (
    <EmptyState
      icon="radar"
      title="No drivers nearby"
      hint={`${who} is free within ${distance(OFFER_RADIUS_KM)} of the pickup. Still looking: any who come online will show here.`}
      action={seats > 1 && { label: 'Show any seats', variant: 'secondary', onPress: onAnySeats }}
    />
  );
}

/** The offers for one trip. `wanted` is a driver whom the passenger asked for by name. */
export function TripOffers({ trip, wanted }) {
  const navigation = useNavigation();
  const user = useUser();
  const canBook = useOnline() && isActive(user);
  const focused = useIsFocused();
  const currentRide = useCurrentRide();
  const [choices, choose] = useBookingChoices();
  const query = useOffers(trip, focused);
  const offers = sortOffers(query.data ?? [], choices.order);
  const [pickedId, setPickedId] = useState(null);
  const [confirming, setConfirming] = useState(null);
  const [looked, setLooked] = useState(false);

  const wantedOffer = offers.find(({ driver }) => driver.id === wanted?.id);
  const selected = offers.find(({ id }) => id === pickedId) ?? wantedOffer ?? offers[0];
  if (query.data && !looked) {
    setLooked(true);
    if (canBook && !currentRide) setConfirming(wantedOffer);
  }
  // Held, so that a refresh which reorders the list never changes the driver under a thumb.
  if (selected && selected.id !== pickedId) setPickedId(selected.id);

  function reorder(changes) {
    choose(changes);
    setPickedId(null);
  }

  function openRide({ id }) {
    setConfirming(null);
    navigation.reset({
      index: 1,
      routes: [navigation.getState().routes[0], { name: 'Ride', params: { rideId: id } }],
    });
  }

  const footer = currentRide ? (
    <Button label="Go to your current ride" onPress={() => openRide(currentRide)} />
  ) : (
    selected && (
      <Inline align="stretch">
        <Button
          variant="secondary"
          label="Profile"
          onPress={() => navigation.navigate('Driver', { driverId: selected.driver.id })}
        />
        <Button
          grow
          label={`Choose ${selected.driver.displayName}`}
          disabled={!canBook}
          onPress={() => setConfirming(selected)}
        />
      </Inline>
    )
  );

  return (
    <>
      <MapStage
        fixed
        share={0.58}
        map={{
          ...trip,
          cars: offers.map((offer) => ({
            id: offer.id,
            ...offer.location,
            // In a town centre, a fare over every car would bury the pins.
            label: offer === selected ? fareOf(offer) : undefined,
            selected: offer === selected,
          })),
          onCarPress: setPickedId,
          frame: [trip.pickup, trip.dropoff, selected?.location],
          frameKey: selected?.id,
        }}
        top={
          <Card
            label="Change the trip"
            onPress={() => navigation.navigate('TripSearch', { end: 'dropoff' }, { pop: true })}
            style={[shadows.floating, { paddingVertical: 10 }]}
          >
            <Inline>
              <Stack grow>
                <RouteDots trip={trip} />
              </Stack>
              <Icon name="pencil-outline" color="muted" />
            </Inline>
          </Card>
        }
        header={<OfferFilters choices={choices} onChange={reorder} />}
        footer={footer}
      >
        {wanted && looked && !wantedOffer && (
          <Banner
            tone="warning"
            message={`${wanted.displayName} is not available for this trip right now.`}
          />
        )}
        {query.isRefetchError && (
          <Banner
            tone="warning"
            message="These offers may be out of date. Tap to try again."
            onPress={query.refetch}
          />
        )}
        <QueryState query={query}>
          {() =>
            offers.length ? (
              <>
                <Stack role="radiogroup" aria-label="Drivers" gap={space.sm}>
                  {offers.map((offer) => (
                    <OfferCard
                      key={offer.id}
                      offer={offer}
                      selected={offer === selected}
                      onPress={() => setPickedId(offer.id)}
                    />
                  ))}
                </Stack>
                <Text variant="meta" center>
                  Every driver here is verified, licensed and insured today. Arrival times are
                  estimates.
                </Text>
              </>
            ) : (
              <NoDrivers seats={choices.seats} onAnySeats={() => reorder({ seats: 1 })} />
            )
          }
        </QueryState>
      </MapStage>
      {confirming && focused && (
        <ConfirmSheet
          offer={confirming}
          trip={trip}
          onBooked={openRide}
          onClose={() => setConfirming(null)}
        />
      )}
    </>
  );
}
