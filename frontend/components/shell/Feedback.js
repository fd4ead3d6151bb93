import { createContext, useContext, useMemo, useState } from 'react';
import { FeedbackContext } from '../../context/feedback';
import { newId } from '../../services/server/ids';
import { Dialog } from '../ui';
import { Toast } from './Toast';

const ShowingContext = createContext([]);

export function FeedbackProvider({ children }) {
  const [showing, setShowing] = useState([]);

  const feedback = useMemo(() => {
    function show(kind, props) {
      const id = newId();
      const onClose = () => setShowing((all) => all.filter((other) => other.id !== id));
      // Undo bars pile up, so that a second deletion leaves the first one undoable.
      const stays = (other) => other.kind !== kind || kind === 'undo';
      setShowing((all) => [...all.filter(stays), { id, kind, props: { ...props, onClose } }]);
      return onClose;
    }
    return {
      toast: {
        show: (toast) => void show('toast', toast),
        error: (error) => void show('toast', { title: error.message, tone: 'bad' }),
        undo: (bar) => void show('undo', bar),
        clear: () => setShowing([]),
      },
      ask(question, onAnswer) {
        const answerWith = (agreed) => () => {
          close();
          onAnswer(agreed);
        };
        const close = show('question', {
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
      <ShowingContext value={showing}>{children}</ShowingContext>
    </FeedbackContext>
  );
}

/** Whatever is showing of one kind ('toast', 'undo' or 'question'), each as `{id, props}`. */
export const useShowing = (kind) => useContext(ShowingContext).filter((one) => one.kind === kind);

/** Goes inside the overlay host, so that a question opens above any sheet. */
export const Question = () =>
  useShowing('question').map(({ id, props }) => <Dialog key={id} visible {...props} />);

/** Goes after the overlay host, so that notices show above sheets and dialogs. */
export const Notices = () =>
  useShowing('toast').map(({ id, props }) => <Toast key={id} {...props} />);
