import { messageSchema } from '@ride/common/schemas/rides.js';
import { StyleSheet } from 'react-native';
import { useOnline } from '../../context/connectivity';
import { useApiForm } from '../../hooks/forms/forms';
import { useLeaveGuard } from '../../hooks/forms/leaveGuard';
import { space } from '../../theme';
import { IconButton, Pill, PillStrip, TextField } from '../ui';

const QUICK_REPLIES = {
  passenger: ['I am at the pickup', 'Coming now', 'Two minutes, please', 'Where are you?'],
  driver: ['On my way', 'I am here', 'Stuck in traffic', 'Where are you?'],
};

/** Hands each message to `onSend(text)`, and is at once ready for the next. */
export function Composer({ ride, onSend }) {
  const disabled = !useOnline();
  const form = useApiForm({
    schema: messageSchema,
    write: { disabled, attempt: async ({ text }) => onSend(text) },
    defaultValues: { text: '' },
    onDone: () => form.reset(),
  });
  useLeaveGuard(form.formState.isDirty);
  return (
    <>
      {['accepted', 'arrived'].includes(ride.status) && (
        <PillStrip>
          {QUICK_REPLIES[ride.role].map((text) => (
            <Pill key={text} label={text} disabled={disabled} onPress={() => onSend(text)} />
          ))}
        </PillStrip>
      )}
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
            disabled={disabled}
            onPress={form.submit}
            style={styles.send}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({ send: { marginRight: -space.sm } });
