import { useState } from 'react';
import { View } from 'react-native';
import { PlaceList, PlaceResults } from '../../components/places/PlaceResults';
import { SavedPills } from '../../components/places/SavedPills';
import { TripFields } from '../../components/places/TripFields';
import { Row, Screen, Section } from '../../components/ui';
import { usePlaceSearch, useRecentDestinations } from '../../hooks/places/places';
import { useTripPlanner } from '../../hooks/rides/trip';

export function TripSearchScreen({ navigation, route }) {
  const end = route.params?.end === 'pickup' ? 'pickup' : 'dropoff';
  const planner = useTripPlanner();
  const { here, pickup, chosenPickup, dropoff } = planner;
  const recent = useRecentDestinations().data ?? [];
  const [typed, setTyped] = useState('');
  const near = pickup ?? dropoff ?? recent[0];
  const { query, best } = usePlaceSearch(typed, near);

  function edit(next) {
    setTyped('');
    navigation.setParams({ end: next });
  }

  function carryOn(missing) {
    edit(missing ?? end);
    if (!missing) navigation.navigate('Offers', undefined, { pop: true });
  }

  const choose = (place) => carryOn(planner.choose(end, place));

  function pin() {
    setTyped('');
    navigation.navigate('Pin', { end });
  }

  return (
    <Screen white>
      <TripFields
        active={end}
        shown={{
          pickup: chosenPickup?.addressText ?? (here.point && 'Current location'),
          dropoff: dropoff?.addressText,
        }}
        typed={typed}
        onType={setTyped}
        onSubmit={() => best && choose(best)}
        onActivate={edit}
      />
      {typed.trim() ? (
        <PlaceResults query={query} near={near} onChoose={choose} onPin={pin} />
      ) : (
        <>
          <SavedPills onChoose={choose} />
          <View>
            {end === 'pickup' && here.point && (
              <Row
                icon="crosshairs-gps"
                title="Use my current location"
                onPress={() => carryOn(planner.followPhone())}
              />
            )}
            <Row icon="map-marker-radius-outline" title="Set on the map" onPress={pin} />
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
