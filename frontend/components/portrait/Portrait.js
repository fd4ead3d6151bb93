import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePortrait } from '../../hooks/rides/portrait';
import { colors, radius, size } from '../../theme';
import { Avatar, IconCircle, QueryState, Sheet, Text, Touchable } from '../ui';

const Face = ({ uri, name, style }) => (
  <Image source={uri} accessibilityLabel={`Photo of ${name}`} cachePolicy="none" style={style} />
);

/** The driver's face, which opens large. `children` show beneath it there. */
export function Portrait({ ride, children }) {
  const query = usePortrait(ride.id);
  const [enlarged, setEnlarged] = useState(false);
  const name = ride.driver.displayName;
  return (
    <>
      <Touchable label="Check your driver’s face" onPress={() => setEnlarged(true)}>
        {query.data ? (
          <Face uri={query.data} name={name} style={styles.small} />
        ) : (
          <Avatar name={name} size={size.control} />
        )}
        <IconCircle name="magnify" tone="ink" size={22} style={styles.hint} />
      </Touchable>
      <Sheet visible={enlarged} title={name} onClose={() => setEnlarged(false)}>
        <QueryState query={query}>
          {(uri) => <Face uri={uri} name={name} style={styles.large} />}
        </QueryState>
        {children}
        <Text center>Get in only if the face and the plate both match.</Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  small: { width: size.control, height: size.control, borderRadius: radius.pill },
  large: {
    width: 240,
    height: 240,
    alignSelf: 'center',
    borderRadius: radius.sheet,
    backgroundColor: colors.canvas,
  },
  hint: { position: 'absolute', right: -4, bottom: -2 },
});
