import { yupResolver } from '@hookform/resolvers/yup';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A form checked by a schema from `common/` and sent by a `useWrite`. What the server refuses
 * shows beside its field, or else in `<FormError>`; what was typed always stays.
 */
export function useApiForm({ schema, write, onDone, ...options }) {
  const form = useForm({ resolver: yupResolver(schema), ...options });
  const sending = useRef(false);

  function showRefusal({ fields = {}, message }) {
    const shown = Object.keys(fields).filter((name) => name in form.getValues());
    shown.forEach((name) => form.setError(name, { message: fields[name] }));
    if (!shown.length) form.setError('root', { message });
  }

  const sendValid = form.handleSubmit((values) =>
    write.attempt(values).then((result) => onDone?.(result, values), showRefusal),
  );

  // Checking takes a moment, in which a second Enter would find the write not yet under way.
  async function submit() {
    if (write.disabled || sending.current) return;
    sending.current = true;
    await sendValid().finally(() => (sending.current = false));
  }

  return { ...form, write, submit };
}
