import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useBook, useBookingChoices, useOffers } from '../../hooks/rides/offers';
import { useRideHistory } from '../../hooks/rides/rides';
import { useRepeatTrip } from '../../hooks/rides/trip';
import { serverNow } from '../../services/server/clock';
import { sortOffers } from '../../utils/offers';
import { endedJustNow, fareOf, wasLetDown } from '../../utils/rides';
import { OfferCard } from '../offers/OfferCard';
import { Button, Card, QueryState, Row, Text } from '../ui';

/** Drivers who have just turned this passenger down, and would only do so again. */
function useLetDownBy(ride) {
  const { items } = useRideHistory({ role: 'passenger', status: 'not_completed' });
  const now = serverNow();
  return [ride, ...items.filter((past) => wasLetDown(past) && endedJustNow(past, now))].map(
    ({ driverId }) => driverId,
  );
}

/** The same trip, note and PIN choice with the next best driver, in one tap. */
export function NextDriver({ ride }) {
  const navigation = useNavigation();
  const repeatTrip = useRepeatTrip();
  const book = useBook();
  const [{ order }] = useBookingChoices();
  const query = useOffers(ride, useIsFocused());
  const letDownBy = useLetDownBy(ride);
  const quote = sortOffers(query.data ?? [], order).find(
    ({ driver }) => !letDownBy.includes(driver.id),
  );
  const { pickup, dropoff, note, pinRequired: requirePin } = ride;

  const bookNext = () =>
    book.run({ quote, pickup, dropoff, note, requirePin }, ({ id }) =>
      navigation.replace('Ride', { rideId: id }),
    );

  return (
    <Card>
      <Text variant="section" heading>
        Next best driver
      </Text>
      <QueryState query={query}>
        {() =>
          quote ? (
            <>
              <OfferCard offer={quote} />
              <Button
                label={`Book ${quote.driver.displayName} for ${fareOf(quote)}`}
                write={book}
                onPress={bookNext}
              />
            </>
          ) : (
            <Row
              icon="radar"
              title="Still looking"
              subtitle="No other driver is free nearby. One will show here as soon as they are."
            />
          )
        }
      </QueryState>
      <Button variant="secondary" label="See all drivers" onPress={() => repeatTrip(ride)} />
    </Card>
  );
}
