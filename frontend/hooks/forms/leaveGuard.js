import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useConfirm } from '../../context/feedback';

/** Asks before going back, or a browser's reload, would throw away what was typed. */
export function useLeaveGuard(hasUnsavedText) {
  const navigation = useNavigation();
  const confirm = useConfirm();

  useEffect(() => {
    if (Platform.OS !== 'web' || !hasUnsavedText) return;
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [hasUnsavedText]);

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const leave = await confirm({
      title: 'Leave without saving?',
      message: 'What you typed here will be lost.',
      confirmLabel: 'Leave',
      cancelLabel: 'Stay',
      destructive: true,
    });
    if (leave) navigation.dispatch(data.action);
  });
}
