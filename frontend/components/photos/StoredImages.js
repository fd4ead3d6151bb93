import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStoredImage } from '../../hooks/wallet/photos';
import { colors, radius, space } from '../../theme';
import { Button, Icon, IconCircle, Inline, Loading, Stack, Text, Touchable } from '../ui';
import { ZoomViewer } from './ZoomViewer';

function Missing({ query, label }) {
  if (query.isFetching) return <Loading label={`Loading ${label}`} />;
  return (
    <Stack grow align="center" gap={space.xs} style={styles.missing}>
      <Icon name={query.isPaused ? 'cloud-off-outline' : 'image-broken-variant'} color="muted" />
      <Text variant="meta" center>
        {query.isPaused ? 'Photos need a connection' : 'This photo did not load'}
      </Text>
      {!query.isPaused && (
        <Button small variant="plain" label="Try again" onPress={query.refetch} />
      )}
    </Stack>
  );
}

/** Fills a frame of this shape once it is turned. */
const turned = (turns, aspectRatio) => ({
  width: `${turns % 2 ? 100 / aspectRatio : 100}%`,
  height: `${turns % 2 ? 100 * aspectRatio : 100}%`,
  transform: [{ rotate: `${turns * 90}deg` }],
});

/** A streamed photo in a frame of `aspectRatio`, after so many quarter `turns`. A tap zooms in. */
export function StoredImage({ fileKey, label, aspectRatio, turns = 0, onLoad }) {
  const query = useStoredImage(fileKey);
  const [zoomed, setZoomed] = useState(false);
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {query.data ? (
        <Touchable
          label={`Zoom in on ${label}`}
          onPress={() => setZoomed(true)}
          style={styles.fill}
        >
          <Image
            source={query.data}
            accessibilityLabel={label}
            cachePolicy="none"
            contentFit="contain"
            onLoad={onLoad}
            style={turned(turns, aspectRatio)}
          />
          <IconCircle name="magnify-plus-outline" tone="ink" size={32} style={styles.zoom} />
        </Touchable>
      ) : (
        <Missing query={query} label={label} />
      )}
      {zoomed && (
        <ZoomViewer
          uri={query.data}
          label={label}
          firstTurns={turns}
          onClose={() => setZoomed(false)}
        />
      )}
    </View>
  );
}

/** A document's photos, two to a row. */
export function StoredImages({ fileKeys }) {
  const single = fileKeys.length === 1;
  return (
    <Inline wrap gap={0} justify="space-between" style={styles.grid}>
      {fileKeys.map((fileKey, index) => (
        <View key={fileKey} style={{ width: single ? '100%' : '48.5%' }}>
          <StoredImage
            fileKey={fileKey}
            label={`Photo ${index + 1}`}
            aspectRatio={single ? 3 / 2 : 1}
          />
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: space.sm },
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.border },
  fill: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  zoom: { position: 'absolute', right: space.sm, bottom: space.sm },
  missing: { justifyContent: 'center', padding: space.sm, backgroundColor: colors.card },
});
