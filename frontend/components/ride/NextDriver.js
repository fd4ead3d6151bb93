import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBooking } from '../../hooks/rides/booking';
import { useOffers } from '../../hooks/rides/offers';
import { useCurrentRide, useRideHistory } from '../../hooks/rides/rides';
import { useRepeatTrip } from '../../hooks/rides/trip';
import { serverNow } from '../../services/server/clock';
import { endedJustNow, fareOf, wasLetDown } from '../../utils/rides';
import { NoDrivers } from '../offers/NoDrivers';
import { BookButton, Quote } from '../offers/Quote';
import { Button, Card, Loading, QueryState, Text } from '../ui';

/** Drivers who have just turned this passenger down, and would only do so again. Null until known. */
function useLetDownBy(ride) {
  const history = useRideHistory({ role: 'passenger', status: 'not_completed' });
  if (!history.isFetchedAfterMount) return null;
  const now = serverNow();
  const recent = history.items.filter((past) => wasLetDown(past) && endedJustNow(past, now));
  return [ride, ...recent].map(({ driverId }) => driverId);
}

function Rebooking({ ride, first, offers }) {
  const navigation = useNavigation();
  const onBooked = (rideId) => navigation.replace('Ride', { rideId });
  const booking = useBooking({ first, offers, onBooked });
  const { pickup, dropoff, note, pinRequired: requirePin } = ride;
  const { quote } = booking;
  const current = useCurrentRide();
  if (current && current.id !== ride.id)
    return <Button label="Go to your current ride" onPress={() => onBooked(current.id)} />;
  return (
    <>
      <Quote booking={booking} />
      <BookButton
        booking={booking}
        label={`Book ${quote.driver.displayName} for ${fareOf(quote)}`}
        onPress={() => booking.attempt({ pickup, dropoff, note, requirePin })}
      />
    </>
  );
}

/** The same trip, note and PIN choice with the next best driver, in one tap. */
export function NextDriver({ ride }) {
  const repeatTrip = useRepeatTrip();
  const query = useOffers(ride, useIsFocused());
  const letDownBy = useLetDownBy(ride);
  const offers = letDownBy && query.data?.filter(({ driver }) => !letDownBy.includes(driver.id));
  const [first, setFirst] = useState(null);
  if (!first && offers?.length) setFirst(offers[0]);

  return (
    <Card>
      <Text variant="section" heading>
        Next best driver
      </Text>
      <QueryState query={query}>
        {() => {
          if (!offers) return <Loading />;
          if (!first) return <NoDrivers other />;
          return <Rebooking ride={ride} first={first} offers={offers} />;
        }}
      </QueryState>
      <Button variant="secondary" label="See all drivers" onPress={() => repeatTrip(ride)} />
    </Card>
  );
}
