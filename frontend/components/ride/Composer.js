import { messageSchema } from '@ride/common/schemas/rides.js';
import { ScrollView, StyleSheet } from 'react-native';
import { useApiForm } from '../../hooks/forms/forms';
import { useSendMessage } from '../../hooks/rides/rides';
import { space } from '../../theme';
import { FormError, IconButton, Pill, TextField } from '../ui';

const PRESETS = {
  passenger: ['I am at the pickup', 'Coming now', 'Two minutes, please', 'Where are you?'],
  driver: ['On my way', 'I am here', 'Stuck in traffic', 'Where are you?'],
};

export function Composer({ ride }) {
  const send = useSendMessage(ride.id);
  const form = useApiForm({
    schema: messageSchema,
    write: send,
    defaultValues: { text: '' },
    onDone: () => form.reset(),
  });
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.presets}
      >
        {PRESETS[ride.role].map((text) => (
          <Pill
            key={text}
            label={text}
            disabled={send.disabled}
            onPress={() => send.run({ text })}
          />
        ))}
      </ScrollView>
      <TextField
        form={form}
        name="text"
        aria-label="Message"
        placeholder="Write a message"
        enterKeyHint="send"
        submitBehavior="submit"
        blurOnSubmit={false}
        onSubmitEditing={form.submit}
        suffix={
          <IconButton
            icon="send"
            variant="primary"
            label="Send"
            disabled={send.disabled}
            onPress={form.submit}
            style={styles.send}
          />
        }
      />
      <FormError form={form} />
    </>
  );
}

const styles = StyleSheet.create({
  presets: { gap: space.sm },
  send: { marginRight: -space.sm },
});
