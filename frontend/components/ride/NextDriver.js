import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useFirst } from '../../hooks/places/first';
import { useBooking } from '../../hooks/rides/booking';
import { useOffers } from '../../hooks/rides/offers';
import { useCurrentRide } from '../../hooks/rides/rides';
import { useRepeatTrip } from '../../hooks/rides/trip';
import { fareOf, lastEventOf } from '../../utils/rides';
import { NoDrivers } from '../offers/NoDrivers';
import { BookButton, Quote } from '../offers/Quote';
import { Button, Card, QueryState, Text } from '../ui';

function Rebooking({ ride, first, offers }) {
  const navigation = useNavigation();
  const onBooked = (rideId) => navigation.replace('Ride', { rideId });
  const booking = useBooking({ first, offers, onBooked });
  const { pickup, dropoff, note } = ride;
  const requirePin = ride.pinRequired && !ride.pinAdded;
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
  const saidNo = lastEventOf(ride).actor === 'driver' && ride.driverId;
  const offers = query.data?.filter(({ driver }) => driver.id !== saidNo);
  const first = useFirst(offers?.[0]);

  return (
    <Card>
      <Text variant="section" heading>
        Next best driver
      </Text>
      <QueryState query={query}>
        {() =>
          first ? <Rebooking ride={ride} first={first} offers={offers} /> : <NoDrivers other />
        }
      </QueryState>
      <Button variant="secondary" label="See all drivers" onPress={() => repeatTrip(ride)} />
    </Card>
  );
}
