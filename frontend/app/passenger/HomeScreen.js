import { blurPoint, pointParam } from '@ride/common/geo.js';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MessageAlert } from '../../components/messages/MessageAlert';
import { MapStage } from '../../components/places/MapStage';
import { PickupLine } from '../../components/places/PickupLine';
import { PlaceList } from '../../components/places/PlaceResults';
import { SavedPills } from '../../components/places/SavedPills';
import { END_PROMPTS } from '../../components/places/TripFields';
import { RideCard } from '../../components/ride/RideCard';
import { BookButton, TrustedRow } from '../../components/trusted/TrustedRow';
import { Icon, IconButton, Section, Stack, Text, Touchable } from '../../components/ui';
import { useToast } from '../../context/feedback';
import { useTrustedDrivers } from '../../hooks/rides/marks';
import { useLikelyArea, useRecentDestinations } from '../../hooks/places/places';
import { useCurrentRide } from '../../hooks/rides/rides';
import { useTripPlanner } from '../../hooks/rides/trip';
import { canOpenLocationSettings, openLocationSettings } from '../../services/location/location';
import { colors, radius, shadows, space } from '../../theme';
import { toTripEnd } from '../../utils/places';

const SHORTCUTS_SHOWN = 2;

const DestinationCard = ({ onPress }) => (
  <Touchable label={END_PROMPTS.dropoff} onPress={onPress} style={styles.destination}>
    <Stack grow gap={2}>
      <Text variant="section" color="onInk">
        {END_PROMPTS.dropoff}
      </Text>
      <Text variant="meta" color="onInkMuted">
        Only verified, insured drivers
      </Text>
    </Stack>
    <Icon name="magnify" size={26} color="onInk" />
  </Touchable>
);

const Shortcuts = ({ title, children }) => (
  <Section title={title} style={styles.shortcuts}>
    {children}
  </Section>
);

export function HomeScreen() {
  const toast = useToast();
  const planner = useTripPlanner();
  const { here, pickup, chosenPickup, begin } = planner;
  const ride = useCurrentRide();
  const recent = useRecentDestinations().data?.slice(0, SHORTCUTS_SHOWN) ?? [];
  const available = useTrustedDrivers(pickup, useIsFocused()).items.filter(({ offer }) => offer);
  const area = useLikelyArea(Boolean(here.problem));
  const [recentred, setRecentred] = useState(0);
  const goTo = (place) => begin({ dropoff: toTripEnd(place) });

  async function recentre() {
    const { point } = await here.relocate();
    setRecentred((count) => count + 1);
    if (point) return planner.followPhone();
    toast.show({
      title: 'Your location is not available',
      body: canOpenLocationSettings
        ? 'Tap to open your settings.'
        : "Allow it in your browser's site settings.",
      tone: 'warning',
      onPress: openLocationSettings,
    });
  }

  return (
    <MapStage
      map={{
        me: here.point,
        pickup: chosenPickup,
        cars: available.map(({ offer }) => ({ id: offer.id, ...offer.location })),
        frame: pickup ? [pickup] : area,
        frameKey: `${recentred} ${pointParam(blurPoint(pickup ?? area[0]))}`,
      }}
      top={ride && <RideCard ride={ride} style={shadows.floating} />}
      notice={ride && <MessageAlert ride={ride} />}
      corner={
        <IconButton
          icon="crosshairs-gps"
          variant="floating"
          label="Use my location"
          onPress={recentre}
        />
      }
      share={ride ? 0.48 : 0.62}
    >
      <Text variant="hero" heading>
        Where to?
      </Text>
      <PickupLine planner={planner} />
      <DestinationCard onPress={() => begin({ end: 'dropoff' })} />
      <SavedPills onChoose={goTo} />
      {available.length > 0 && (
        <Shortcuts title="Trusted drivers nearby">
          {available.slice(0, SHORTCUTS_SHOWN).map((row) => (
            <TrustedRow
              key={row.driverId}
              row={row}
              pickup={pickup}
              action={
                <BookButton
                  driver={row.driver}
                  onPress={() => begin({ driver: row.driver, end: 'dropoff' })}
                />
              }
            />
          ))}
        </Shortcuts>
      )}
      {recent.length > 0 && (
        <Shortcuts title="Recent">
          <PlaceList places={recent} kind="recent" near={pickup} onChoose={goTo} />
        </Shortcuts>
      )}
    </MapStage>
  );
}

const styles = StyleSheet.create({
  destination: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.gutter,
    borderRadius: radius.card,
    backgroundColor: colors.ink,
  },
  shortcuts: { gap: 0, paddingTop: space.xs },
});
