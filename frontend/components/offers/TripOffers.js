import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBookingChoices, useOffers } from '../../hooks/rides/offers';
import { useCurrentRide } from '../../hooks/rides/rides';
import { useFinishTrip } from '../../hooks/rides/trip';
import { useOpen } from '../../hooks/screen/navigation';
import { useCanWrite } from '../../hooks/server/api';
import { shadows } from '../../theme';
import { fareOf } from '../../utils/rides';
import { MapStage } from '../places/MapStage';
import { RouteDots } from '../places/RouteDots';
import { Banner, Button, Card, Icon, Inline, QueryState, Stack } from '../ui';
import { ConfirmSheet } from './ConfirmSheet';
import { NoDrivers } from './NoDrivers';
import { OfferFilters } from './OfferFilters';
import { OfferList } from './OfferList';

/** The offers for one trip. `wanted` is a driver whom the passenger asked for by name. */
export function TripOffers({ trip, wanted, note, onNote }) {
  const open = useOpen();
  const navigation = useNavigation();
  const finishTrip = useFinishTrip();
  const canBook = useCanWrite();
  const currentRide = useCurrentRide();
  const [choices, choose] = useBookingChoices();
  const query = useOffers(trip, useIsFocused());
  const offers = query.data ?? [];
  // A pick belongs to one order and seat count, so a change of either starts again from the top.
  const [pick, setPick] = useState({});
  const listKey = `${choices.order} ${choices.seats}`;
  const pickedId = pick[listKey];
  const setPickedId = (id) => setPick({ [listKey]: id });
  const [confirming, setConfirming] = useState(null);
  const [looked, setLooked] = useState(false);

  const wantedOffer = offers.find(({ driver }) => driver.id === wanted?.id);
  const selected = offers.find(({ id }) => id === pickedId) ?? wantedOffer ?? offers[0];
  if (query.data && !looked) {
    setLooked(true);
    if (canBook && !currentRide) setConfirming(wantedOffer);
  }
  // Held, so that a refresh which reorders the list never changes the driver under a thumb.
  if (selected && selected.id !== pickedId && !query.isPlaceholderData) setPickedId(selected.id);

  function openRide(rideId) {
    setConfirming(null);
    navigation.reset({
      index: 1,
      routes: [navigation.getState().routes[0], { name: 'Ride', params: { rideId } }],
    });
    finishTrip();
  }

  const footer = currentRide ? (
    <Button label="Go to your current ride" onPress={() => openRide(currentRide.id)} />
  ) : (
    selected && (
      <Inline align="stretch">
        <Button
          variant="secondary"
          label="Profile"
          onPress={() => open('Driver', { driverId: selected.driver.id })}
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
            onPress={() => open('TripSearch', { end: 'dropoff' })}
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
        header={<OfferFilters choices={choices} onChange={choose} />}
        footer={footer}
      >
        {wanted && looked && !wantedOffer && (
          <Banner
            tone="warning"
            message={`${wanted.displayName} is not available for this trip${choices.seats > 1 ? ` with ${choices.seats} seats` : ''} right now.`}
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
              <OfferList
                offers={offers}
                order={choices.order}
                selected={selected}
                onSelect={setPickedId}
              />
            ) : (
              <NoDrivers />
            )
          }
        </QueryState>
      </MapStage>
      {confirming && (
        <ConfirmSheet
          first={confirming}
          offers={offers}
          note={note}
          onNote={onNote}
          trip={trip}
          onBooked={openRide}
          onClose={() => setConfirming(null)}
        />
      )}
    </>
  );
}
