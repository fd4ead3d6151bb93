import { MAX_DOCUMENT_IMAGES } from '@ride/common/limits.js';
import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { array } from 'yup';
import { useToast } from '../../context/feedback';
import { usePhotoPicker } from '../../hooks/wallet/photos';
import { discardPhotos } from '../../services/photos/photoFiles';
import { colors, radius, space } from '../../theme';
import { Icon, IconButton, Inline, Labelled, Loading, Text } from '../ui';
import { BlurHint } from './BlurHint';
import { PhotoSources } from './PhotoSources';

export const photosRule = array().min(1, 'Add at least one photo.');

/** The `photos` of a document form: up to four, from the camera or the gallery. */
export function PhotoField({ form }) {
  const toast = useToast();
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const photos = field.value;
  const room = MAX_DOCUMENT_IMAGES - photos.length;

  const picker = usePhotoPicker((picked) => {
    field.onChange([...photos, ...picked.slice(0, room)]);
    if (picked.length <= room) return;
    discardPhotos(picked.slice(room));
    toast.show({
      tone: 'warning',
      title: `A document takes up to ${MAX_DOCUMENT_IMAGES} photos`,
      body: 'The rest were left out.',
    });
  });
  const locked = picker.busy || form.write.pending;

  function remove(photo) {
    field.onChange(photos.filter((other) => other !== photo));
    discardPhotos([photo]);
  }

  return (
    <Labelled
      label={`Photos (${photos.length} of ${MAX_DOCUMENT_IMAGES})`}
      error={fieldState.error?.message}
      hint="Location and camera details are removed before anything is sent."
    >
      {photos.length ? (
        <Inline wrap gap={0} justify="space-between" style={styles.grid}>
          {photos.map((photo, index) => (
            <View key={photo.uri} style={styles.tile}>
              <Image
                source={photo.uri}
                cachePolicy="none"
                contentFit="contain"
                accessibilityLabel={`Photo ${index + 1}`}
                style={styles.fill}
              />
              <IconButton
                icon="close"
                variant="floating"
                label={`Remove photo ${index + 1}`}
                disabled={locked}
                onPress={() => remove(photo)}
                style={styles.remove}
              />
            </View>
          ))}
        </Inline>
      ) : (
        <View style={[styles.outline, fieldState.error && styles.missing]}>
          {picker.busy ? (
            <Loading label="Preparing photos" style={styles.spinner} />
          ) : (
            <Icon name="image-multiple-outline" size={36} color="faint" />
          )}
          <Text color="muted" center>
            Every side or page, flat and with all four corners showing. For a PDF, use screenshots.
          </Text>
        </View>
      )}
      {photos.map((photo, index) => (
        <BlurHint key={photo.uri} photo={photo} name={`Photo ${index + 1}`} />
      ))}
      {room > 0 && <PhotoSources small picker={picker} limit={room} disabled={locked} />}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  grid: { rowGap: space.sm },
  tile: {
    width: '48.8%',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.hairline,
  },
  fill: { flex: 1 },
  remove: { position: 'absolute', top: space.xs, right: space.xs },
  outline: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.sheet,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.faint,
    backgroundColor: colors.field,
  },
  missing: { borderColor: colors.danger },
  spinner: { padding: space.xs },
});
