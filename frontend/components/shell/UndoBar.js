import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { column, radius } from '../../theme';
import { Button, IconButton, Inline, Text } from '../ui';
import { useShowing } from './Feedback';

const UNDO_MS = 6000;
// Clear of the tab bar and of a pinned button.
const LIFT = 76;
const BAR_HEIGHT = 60;

/** Once Undo is pressed the bar stays until that has worked, or is given up. */
function Bar({ message, onUndo, onClose, position }) {
  const undo = useMutation({ mutationFn: () => onUndo() });
  return (
    <Snackbar
      // Paper reads the duration only as the bar appears.
      key={undo.isIdle}
      visible
      duration={undo.isIdle ? UNDO_MS : Infinity}
      onDismiss={onClose}
      wrapperStyle={[column, { bottom: LIFT + position * BAR_HEIGHT }]}
      contentStyle={styles.content}
      style={styles.snackbar}
    >
      <Inline gap={0}>
        <Text color="onInk" style={styles.message}>
          {undo.isError ? `Not undone yet. ${undo.error.message}` : message}
        </Text>
        <Button
          small
          label={undo.isError ? 'Try again' : 'Undo'}
          loading={undo.isPending}
          onPress={() => undo.mutate(undefined, { onSuccess: onClose })}
        />
        {undo.isError && (
          <IconButton icon="close" variant="primary" label="Hide" onPress={onClose} />
        )}
      </Inline>
    </Snackbar>
  );
}

/** Goes after the overlay host, so that it shows above sheets and dialogs. */
export const UndoBar = () =>
  useShowing('undo').map(({ id, props }, place) => <Bar key={id} position={place} {...props} />);

const styles = StyleSheet.create({
  snackbar: { borderRadius: radius.small },
  content: { marginVertical: 2, marginRight: 2 },
  message: { flex: 1, paddingVertical: 12 },
});
