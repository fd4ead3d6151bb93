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

function StoredImage({ fileKey, label, aspectRatio, style }) {
  const query = useStoredImage(fileKey);
  const [zoomed, setZoomed] = useState(false);
  return (
    <View style={[styles.frame, { aspectRatio }, style]}>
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
            style={styles.fill}
          />
          <IconCircle name="magnify-plus-outline" tone="ink" size={32} style={styles.zoom} />
        </Touchable>
      ) : (
        <Missing query={query} label={label} />
      )}
      {zoomed && <ZoomViewer uri={query.data} label={label} onClose={() => setZoomed(false)} />}
    </View>
  );
}

/** Streamed photos, two to a row. `labels` names them; otherwise they are numbered. */
export function StoredImages({ fileKeys, labels }) {
  const single = fileKeys.length === 1;
  return (
    <Inline wrap gap={0} justify="space-between" style={styles.grid}>
      {fileKeys.map((fileKey, index) => (
        <Stack key={fileKey} gap={space.xs} style={{ width: single ? '100%' : '48.5%' }}>
          <StoredImage
            fileKey={fileKey}
            label={labels?.[index] ?? `Photo ${index + 1}`}
            aspectRatio={single ? 3 / 2 : 1}
          />
          {labels && (
            <Text variant="meta" center>
              {labels[index]}
            </Text>
          )}
        </Stack>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: space.sm },
  frame: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.border },
  fill: { flex: 1 },
  zoom: { position: 'absolute', right: space.sm, bottom: space.sm },
  missing: { justifyContent: 'center', padding: space.sm, backgroundColor: colors.card },
});
