import { createContext, useCallback, useContext, useMemo, useState } from 'react';
import { FeedbackContext } from '../../context/feedback';
import { newId } from '../../services/server/ids';
import { Dialog } from '../ui';
import { Toast } from './Toast';

const ShowingContext = createContext(null);

export function FeedbackProvider({ children }) {
  const [showing, setShowing] = useState({});

  const feedback = useMemo(() => {
    const put = (slot, props) => {
      const id = newId();
      setShowing((others) => ({ ...others, [slot]: { id, props } }));
      return () => setShowing((all) => (all[slot]?.id === id ? { ...all, [slot]: null } : all));
    };
    return {
      toast: {
        show: (toast) => void put('toast', toast),
        error: (error) => void put('toast', { title: error.message, tone: 'bad' }),
        // Each has a slot of its own, so that a second deletion leaves the first one undoable.
        undo: (bar) => void put(`undo ${newId()}`, bar),
        clear: () => setShowing({}),
      },
      ask(question, onAnswer) {
        const answerWith = (agreed) => () => {
          remove();
          onAnswer(agreed);
        };
        const remove = put('question', {
          ...question,
          onConfirm: answerWith(true),
          onCancel: answerWith(false),
        });
        return answerWith(false);
      },
    };
  }, []);

  return (
    <FeedbackContext value={feedback}>
      <ShowingContext value={[showing, setShowing]}>{children}</ShowingContext>
    </FeedbackContext>
  );
}

export function useSlot(slot) {
  const [showing, setShowing] = useContext(ShowingContext);
  const close = useCallback(
    () => setShowing((others) => ({ ...others, [slot]: null })),
    [slot, setShowing],
  );
  return { ...showing[slot], close };
}

export function useUndoSlots() {
  const [showing] = useContext(ShowingContext);
  return Object.keys(showing).filter((slot) => slot.startsWith('undo ') && showing[slot]);
}

/** Goes inside the overlay host, so that a question opens above any sheet. */
export function Question() {
  const { id, props } = useSlot('question');
  return id ? <Dialog key={id} visible {...props} /> : null;
}

/** Goes after the overlay host, so that notices show above sheets and dialogs. */
export function Notices() {
  const { id, props, close } = useSlot('toast');
  return id ? <Toast key={id} {...props} onClose={close} /> : null;
}
