import { useState } from 'react';
import { LabelSheet } from '../../components/places/LabelSheet';
import { PinPicker } from '../../components/places/PinPicker';
import { PlaceResults } from '../../components/places/PlaceResults';
import { Row, Screen, SearchInput } from '../../components/ui';
import { useHere } from '../../hooks/places/here';
import { usePlaceSearch, useSavePlace } from '../../hooks/places/places';

/** Search finds the area and the pin the exact spot, which is seldom a town's centre. */
export function AddPlaceScreen({ navigation }) {
  const here = useHere();
  const save = useSavePlace();
  const [typed, setTyped] = useState('');
  const [pin, setPin] = useState(null);
  const [place, setPlace] = useState(null);
  const { query, best } = usePlaceSearch(typed, here.point);
  const pinHere = () => setPin({ start: here.point });

  if (!pin) {
    return (
      <Screen white>
        <SearchInput
          autoFocus
          label="Search for a place"
          value={typed}
          onChange={setTyped}
          onSubmit={() => best && setPin({ start: best })}
        />
        {typed.trim() ? (
          <PlaceResults
            query={query}
            near={here.point}
            onChoose={(start) => setPin({ start })}
            onPin={pinHere}
          />
        ) : (
          <Row icon="map-marker-radius-outline" title="Set on the map" onPress={pinHere} />
        )}
      </Screen>
    );
  }

  return (
    <>
      <PinPicker
        start={pin.start}
        tone="dropoff"
        confirmLabel="Use this spot"
        onChoose={setPlace}
      />
      {place && (
        <LabelSheet
          title="Name this place"
          place={{ location: { lat: place.lat, lng: place.lng }, addressText: place.addressText }}
          write={save}
          onDone={navigation.goBack}
          onClose={() => setPlace(null)}
        />
      )}
    </>
  );
}
