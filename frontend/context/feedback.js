import { createContext, useContext, useEffect, useRef } from 'react';
import { InViewContext } from './inView';

export const FeedbackContext = createContext(null);

/**
 * Passing notices: `show({title, body, tone, onPress})`, `error(error)` and
 * `undo({message, onUndo})`. If the promise from `onUndo` rejects, another try is offered.
 */
export const useToast = () => useContext(FeedbackContext).toast;

/**
 * `await confirm({title, message, confirmLabel})` resolves to whether the person agreed. If another
 * screen covers the one that asked, the question is withdrawn, as a no.
 */
export function useConfirm() {
  const { ask } = useContext(FeedbackContext);
  const inView = useContext(InViewContext);
  const withdraw = useRef(null);
  useEffect(() => {
    if (!inView) withdraw.current?.();
  }, [inView]);
  return (question) => new Promise((resolve) => (withdraw.current = ask(question, resolve)));
}
