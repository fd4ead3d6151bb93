import { greatCircleKm } from '@ride/common/geo.js';
import { View } from 'react-native';
import { usePlaceSearch } from '../../hooks/places';
import { useRegion } from '../../hooks/region';
import { PLACE_ICONS, splitAddress, toPlace } from '../../utils/places';
import { EmptyState, QueryState, Row, Text } from '../ui';

export function PlaceRow({ place, kind = place.kind, near, onChoose }) {
  const { distance } = useRegion();
  return (
    <Row
      icon={PLACE_ICONS[kind]}
      {...splitAddress(place.addressText, place.name)}
      right={near ? <Text variant="meta">{distance(greatCircleKm(near, place))}</Text> : null}
      onPress={() => onChoose(toPlace(place))}
    />
  );
}

/** Suggestions for what has been typed. `onPin` is the way out when nothing matches. */
export function PlaceResults({ typed, near, onChoose, onPin }) {
  return (
    <QueryState query={usePlaceSearch(typed, near)}>
      {(places) =>
        places.length ? (
          <View>
            {places.map((place, index) => (
              <PlaceRow key={index} place={place} near={near} onChoose={onChoose} />
            ))}
          </View>
        ) : (
          <EmptyState
            icon="map-search-outline"
            title="No place found"
            hint="Try a town, station or airport nearby, then move the pin to the exact spot."
            action={{ label: 'Set on the map', onPress: onPin }}
          />
        )
      }
    </QueryState>
  );
}
