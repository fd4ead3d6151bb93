import { useState } from 'react';
import { PlaceResults, SetOnMapRow } from '../../components/places/PlaceResults';
import { Screen, SearchInput } from '../../components/ui';
import { useHere } from '../../hooks/places/here';
import { usePlaceSearch } from '../../hooks/places/places';
import { useOpen } from '../../hooks/screen/navigation';
import { pinParams } from '../../utils/places';

/** Search finds the area and the pin the exact spot, which is seldom a town's centre. */
export function AddPlaceScreen() {
  const open = useOpen();
  const here = useHere();
  const [typed, setTyped] = useState('');
  const { query, best } = usePlaceSearch(typed, here.point);
  const pin = (place) => open('Pin', pinParams('saved', place));

  return (
    <Screen white>
      <SearchInput
        autoFocus
        label="Search for a place"
        value={typed}
        onChange={setTyped}
        onSubmit={() => best && pin(best)}
      />
      {typed.trim() ? (
        <PlaceResults query={query} near={here.point} onChoose={pin} onPin={() => pin()} />
      ) : (
        <SetOnMapRow onPress={() => pin()} />
      )}
    </Screen>
  );
}
