import { reasonSchema } from '@ride/common/schemas/fields.js';
import { useState } from 'react';
import { useToast } from '../../context/feedback';
import { useApiForm } from '../../hooks/forms/forms';
import { Button, Dialog, FormError, ReasonField } from '../ui';

/**
 * A button for a step that needs a reason and a confirmation. `question` holds a Dialog's props,
 * `button` any more of the Button's, and `children(form)` any more fields. `done` is the toast that
 * follows. A reason is kept if the dialog is closed unanswered.
 */
export function ReasonButton({ label, question, write, done, onDone, children, ...options }) {
  const { schema = reasonSchema, defaultValues, reasonField, button } = options;
  const [asking, setAsking] = useState(false);
  const toast = useToast();
  const form = useApiForm({
    schema,
    defaultValues: { reason: '', ...defaultValues },
    write,
    onDone() {
      setAsking(false);
      form.reset();
      toast.show({ title: done });
      onDone?.();
    },
  });

  function ask() {
    form.clearErrors();
    setAsking(true);
  }

  return (
    <>
      <Button
        variant={question.destructive ? 'destructive' : 'secondary'}
        icon={question.icon}
        label={label}
        {...button}
        disabled={write.disabled || button?.disabled}
        onPress={ask}
      />
      <Dialog
        visible={asking}
        {...question}
        write={write}
        onConfirm={form.submit}
        onCancel={() => setAsking(false)}
      >
        <FormError form={form} />
        {children?.(form)}
        <ReasonField form={form} {...reasonField} />
      </Dialog>
    </>
  );
}
