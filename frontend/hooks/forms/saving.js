import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useApiForm } from './forms';
import { useLeaveGuard } from './leaveGuard';

/** The same write, for a form that holds only part of its input. `complete` adds the rest. */
export const completing = (write, complete) => ({
  ...write,
  attempt: (values) => write.attempt(complete(values)),
});

/** A form that is a screen of its own: it goes back once saved, and asks before losing edits. */
export function useScreenForm(options) {
  const navigation = useNavigation();
  const [saved, setSaved] = useState(false);
  const form = useApiForm({ ...options, onDone: () => setSaved(true) });
  useLeaveGuard(form.formState.isDirty && !saved);
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);
  return form;
}
