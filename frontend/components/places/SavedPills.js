import { ScrollView, StyleSheet } from 'react-native';
import { useOpen } from '../../hooks/screen/navigation';
import { useSavedPlaces } from '../../hooks/places/places';
import { space } from '../../theme';
import { iconOfLabel } from '../../utils/places';
import { Pill } from '../ui';

export function SavedPills({ onChoose }) {
  const open = useOpen();
  const places = useSavedPlaces().data ?? [];
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.pills}
    >
      {places.map((place) => (
        <Pill
          key={place.id}
          label={place.label}
          icon={iconOfLabel(place.label)}
          style={styles.saved}
          onPress={() => onChoose(place)}
        />
      ))}
      <Pill label="Save a place" icon="plus" onPress={() => open('AddPlace')} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  saved: { maxWidth: 200 },
  pills: { gap: space.sm },
});
