import { greatCircleKm } from '@ride/common/geo.js';
import { isFar } from '@ride/common/places.js';
import { View } from 'react-native';
import { useRegion } from '../../hooks/account/region';
import { useLacksAddresses } from '../../hooks/places/places';
import { space, tones } from '../../theme';
import { describePlace, PLACE_ICONS } from '../../utils/places';
import { Banner, QueryState, Row, Stack, Text } from '../ui';

const NO_ADDRESSES =
  'Street addresses need a map import by the operator, and this area has none. Towns, stations and airports can be found.';

function PlaceRow({ place, kind = place.kind, near, onChoose }) {
  const { distance } = useRegion();
  const far = near && isFar(near, place);
  return (
    <Row
      icon={place.partial ? 'map-marker-question-outline' : PLACE_ICONS[kind]}
      tone={place.partial ? 'warning' : undefined}
      {...describePlace(place, { withCountry: far || !near })}
      lines={2}
      right={
        near ? (
          <Text variant={far ? 'label' : 'meta'} color={far ? tones.warning.text : undefined}>
            {distance(greatCircleKm(near, place))}
          </Text>
        ) : null
      }
      onPress={() => onChoose(place)}
    >
      {place.partial && (
        <Text variant="meta" color={tones.warning.text}>
          {`Not found: ${place.notFound}`}
        </Text>
      )}
    </Row>
  );
}

export const PlaceList = ({ places, ...row }) => (
  <View>
    {places.map((place, index) => (
      <PlaceRow key={`${index} ${place.addressText}`} place={place} {...row} />
    ))}
  </View>
);

export const SetOnMapRow = ({ onPress }) => (
  <Row icon="map-marker-radius-outline" title="Set on the map" onPress={onPress} />
);

function NoMatch({ places, near }) {
  const lacksAddresses = useLacksAddresses(near);
  const advice = places.some(({ partial }) => partial)
    ? 'Choose the closest, then move the pin to the exact spot.'
    : 'Check the spelling, or set the spot on the map.';
  return (
    <Banner
      tone="neutral"
      icon="map-search-outline"
      title={places.length ? 'No exact match' : 'No place found'}
      message={lacksAddresses ? NO_ADDRESSES : advice}
    />
  );
}

/** The matches of a `usePlaceSearch`. The map is offered first, where no keyboard can hide it. */
export function PlaceResults({ query, near, onChoose, onPin }) {
  return (
    <Stack gap={space.xs}>
      <SetOnMapRow onPress={onPin} />
      <QueryState query={query}>
        {(places) => (
          <>
            {places.every(({ partial }) => partial) && <NoMatch places={places} near={near} />}
            <PlaceList places={places} near={near} onChoose={onChoose} />
          </>
        )}
      </QueryState>
    </Stack>
  );
}
