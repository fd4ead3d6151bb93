import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * Passing notices: `show({title, body, tone, onPress})`, `error(error)` and
 * `undo({message, onUndo})`. If the promise from `onUndo` rejects, another try is offered.
 */
export const useToast = () => useContext(FeedbackContext).toast;

/** `await confirm({title, message, confirmLabel})` resolves to whether the person agreed. */
export const useConfirm = () => useContext(FeedbackContext).confirm;
