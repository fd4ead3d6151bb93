import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { column, radius } from '../../theme';
import { useSlot } from './Feedback';

const UNDO_MS = 6000;
// Clear of the tab bar and of a pinned button.
const LIFT = 76;

/** Goes after the overlay host, so that it shows above sheets and dialogs. */
export function UndoBar() {
  const { id, props, close } = useSlot('snackbar');
  if (!id) return null;
  return (
    <Snackbar
      key={id}
      visible
      duration={UNDO_MS}
      onDismiss={close}
      action={{ label: 'Undo', onPress: () => props.onUndo() }}
      wrapperStyle={styles.lifted}
      style={styles.snackbar}
    >
      {props.message}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  lifted: { ...column, bottom: LIFT },
  snackbar: { borderRadius: radius.small },
});
