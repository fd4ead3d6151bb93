import { useState } from 'react';
import { View } from 'react-native';
import { PlaceList, PlaceResults, SetOnMapRow } from '../../components/places/PlaceResults';
import { SavedPills } from '../../components/places/SavedPills';
import { TripFields } from '../../components/places/TripFields';
import { Row, Screen, Section } from '../../components/ui';
import { usePlaceSearch, useRecentDestinations } from '../../hooks/places/places';
import { usePlannedTrip } from '../../hooks/rides/trip';
import { useOpen } from '../../hooks/screen/navigation';
import { describePickup, lineOf, pinParams, toTripEnd } from '../../utils/places';

export function TripSearchScreen({ navigation, route }) {
  const end = route.params?.end === 'pickup' ? 'pickup' : 'dropoff';
  const open = useOpen();
  const trip = usePlannedTrip();
  const { here, pickup, fixedPickup, dropoff } = trip;
  const recent = useRecentDestinations().data ?? [];
  // What was typed outlasts a look at the pin picker, and goes once a place is chosen.
  const question = `${end} ${trip[end]?.chosenAt}`;
  const [answer, setAnswer] = useState({});
  const typed = answer.question === question ? answer.text : '';
  const setTyped = (text) => setAnswer({ question, text });
  const near = pickup ?? dropoff ?? recent[0];
  const { query, best } = usePlaceSearch(typed, near);

  function edit(next) {
    setTyped('');
    navigation.setParams({ end: next });
  }

  function carryOn(missing) {
    edit(missing ?? end);
    if (!missing) open('Offers');
  }

  const pin = (place) => open('Pin', pinParams(end, place));
  const choose = (place) =>
    place.partial ? pin(place) : carryOn(trip.choose(end, toTripEnd(place)));

  return (
    <Screen white>
      <TripFields
        active={end}
        shown={{
          pickup: describePickup(fixedPickup, here),
          dropoff: dropoff && lineOf(dropoff),
        }}
        typed={typed}
        onType={setTyped}
        onSubmit={() => best && choose(best)}
        onActivate={edit}
      />
      {typed.trim() ? (
        <PlaceResults query={query} near={near} onChoose={choose} onPin={() => pin()} />
      ) : (
        <>
          <SavedPills onChoose={choose} />
          <View>
            {end === 'pickup' && here.point && (
              <Row
                icon="crosshairs-gps"
                title="Use my current location"
                onPress={() => carryOn(trip.followPhone())}
              />
            )}
            <SetOnMapRow onPress={() => pin()} />
          </View>
          {recent.length > 0 && (
            <Section title="Recent">
              <PlaceList places={recent} kind="recent" near={pickup} onChoose={choose} />
            </Section>
          )}
        </>
      )}
    </Screen>
  );
}
