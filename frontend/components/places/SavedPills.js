import { StyleSheet } from 'react-native';
import { useOpen } from '../../hooks/screen/navigation';
import { useSavedPlaces } from '../../hooks/places/places';
import { iconOfLabel } from '../../utils/places';
import { Pill, PillStrip } from '../ui';

export function SavedPills({ onChoose }) {
  const open = useOpen();
  const places = useSavedPlaces().data ?? [];
  return (
    <PillStrip>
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
    </PillStrip>
  );
}

const styles = StyleSheet.create({ saved: { maxWidth: 200 } });
