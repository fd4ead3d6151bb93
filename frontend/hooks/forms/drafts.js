import { useEffect, useState } from 'react';
import { openDraft } from '../../services/storage/drafts';
import { useApiForm } from './forms';

/** The named draft, or null for the moment that it takes to read. */
export function useDraft(name) {
  const [draft, setDraft] = useState(null);
  useEffect(() => {
    if (name) openDraft(name).then(setDraft);
  }, [name]);
  return name && draft?.name === name ? draft : null;
}

/** A `useApiForm` that starts from a draft, saves every change to it, and discards it once sent. */
export function useDraftForm(draft, { defaultValues, onDone, ...options }) {
  const [restored, setRestored] = useState(Boolean(draft.read().values));
  const form = useApiForm({
    ...options,
    defaultValues: { ...defaultValues, ...draft.read().values },
    async onDone(result) {
      await draft.discard();
      onDone?.(result);
    },
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        // Only a change to a field has a name; a submit or a reset has none.
        callback: ({ name, values }) => name && draft.update({ values, sentAsIs: false }),
      }),
    [subscribe, draft],
  );

  function startAgain() {
    form.reset(defaultValues);
    draft.discard();
    setRestored(false);
  }

  return { ...form, restored, startAgain };
}
