import { greatCircleKm } from '@ride/common/geo.js';
import { View } from 'react-native';
import { useRegion } from '../../hooks/account/region';
import { PLACE_ICONS, splitAddress, toPlace } from '../../utils/places';
import { EmptyState, QueryState, Row, Text } from '../ui';

function PlaceRow({ place, kind = place.kind, near, onChoose }) {
  const { distance } = useRegion();
  return (
    <Row
      icon={PLACE_ICONS[kind]}
      {...splitAddress(place.addressText, place.name)}
      lines={2}
      right={near ? <Text variant="meta">{distance(greatCircleKm(near, place))}</Text> : null}
      onPress={() => onChoose(toPlace(place))}
    />
  );
}

export const PlaceList = ({ places, ...row }) => (
  <View>
    {places.map((place, index) => (
      <PlaceRow key={index} place={place} {...row} />
    ))}
  </View>
);

/** The matches of a `usePlaceSearch`. `onPin` is the way out when nothing matches. */
export function PlaceResults({ query, near, onChoose, onPin }) {
  return (
    <QueryState query={query}>
      {(places) =>
        places.length ? (
          <PlaceList places={places} near={near} onChoose={onChoose} />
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
