import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { FeedbackContext } from '../../context/feedback';
import { newId } from '../../services/ids';
import { column, radius } from '../../theme';
import { Dialog } from '../ui';
import { Toast } from './Toast';

const UNDO_MS = 6000;
// Clear of the tab bar and of a pinned button.
const SNACKBAR_LIFT = 76;

const ShowingContext = createContext(null);

export function FeedbackProvider({ children }) {
  const [showing, setShowing] = useState({});

  const feedback = useMemo(() => {
    const put = (slot, props) => {
      const id = newId();
      setShowing((others) => ({ ...others, [slot]: { id, props } }));
    };
    return {
      toast: {
        show: (toast) => put('toast', toast),
        error: (error) => put('toast', { title: error.message, tone: 'bad' }),
        undo: (snackbar) => put('snackbar', snackbar),
        clear: () => setShowing({}),
      },
      confirm: (question) => new Promise((answer) => put('question', { ...question, answer })),
    };
  }, []);

  return (
    <FeedbackContext value={feedback}>
      <ShowingContext value={[showing, setShowing]}>{children}</ShowingContext>
    </FeedbackContext>
  );
}

function useSlot(slot) {
  const [showing, setShowing] = useContext(ShowingContext);
  const close = useCallback(
    () => setShowing((others) => ({ ...others, [slot]: null })),
    [slot, setShowing],
  );
  return { ...showing[slot], close };
}

/** Goes inside the overlay host, so that a question opens above any sheet. */
export function Question() {
  const { id, props, close } = useSlot('question');
  if (!id) return null;
  const answerWith = (agreed) => () => {
    close();
    props.answer(agreed);
  };
  return (
    <Dialog key={id} visible {...props} onConfirm={answerWith(true)} onCancel={answerWith(false)} />
  );
}

/** Goes after the overlay host, so that notices show above sheets and dialogs. */
export function Notices() {
  const toast = useSlot('toast');
  const snackbar = useSlot('snackbar');
  return (
    <>
      {toast.id && <Toast key={toast.id} {...toast.props} onClose={toast.close} />}
      {snackbar.id && (
        <Snackbar
          key={snackbar.id}
          visible
          duration={UNDO_MS}
          onDismiss={snackbar.close}
          action={{ label: 'Undo', onPress: () => snackbar.props.onUndo() }}
          wrapperStyle={styles.lifted}
          style={styles.snackbar}
        >
          {snackbar.props.message}
        </Snackbar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lifted: { ...column, bottom: SNACKBAR_LIFT },
  snackbar: { borderRadius: radius.small },
});
