import { countOf } from '@ride/common/text.js';
import { useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';
import { useOnline } from '../../context/connectivity';
import { radius, space } from '../../theme';
import { FormError, Inline, Stack, SubmitButton, Text } from '../ui';

/** The pinned end of a form that uploads: its progress, its failure, and send or retry. */
export function UploadBar({ form, label, beside }) {
  const online = useOnline();
  const { errors } = useFormState({ control: form.control });
  const { pending, progress } = form.write;
  // The field at fault may have scrolled out of sight.
  const problems = Object.keys(errors).filter((name) => name !== 'root').length;
  return (
    <>
      <FormError form={form} />
      {problems > 0 && (
        <Text variant="meta" color="danger" center>
          {`Check the ${problems === 1 ? 'marked field' : countOf(problems, 'marked field')}.`}
        </Text>
      )}
      {pending && (
        <Stack gap={space.xs}>
          <Text variant="meta">{`Uploading: ${Math.round(progress * 100)}%`}</Text>
          <View style={styles.track}>
            <ProgressBar aria-label="Upload" progress={progress} style={styles.track} />
          </View>
        </Stack>
      )}
      {!online && (
        <Text variant="meta" center>
          Your draft is kept. Send it when you are back online.
        </Text>
      )}
      <Inline>
        {beside}
        <SubmitButton grow form={form} label={errors.root ? 'Try again' : label} />
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: radius.pill } });
