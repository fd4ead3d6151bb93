import { useConfirm, useToast } from '../../context/feedback';
import { Button } from '../ui';

/**
 * A button that asks before it runs a `write` that takes something away. `question` holds a
 * Dialog's props, and `done` is the toast that follows, if any. Other props go to the Button.
 */
export function ConfirmButton({ question, write, done, onDone, ...button }) {
  const confirm = useConfirm();
  const toast = useToast();

  async function ask() {
    if (!(await confirm({ destructive: true, ...question }))) return;
    write.run(undefined, () => {
      if (done) toast.show({ title: done });
      onDone?.();
    });
  }

  return <Button variant="destructive" write={write} onPress={ask} {...button} />;
}
