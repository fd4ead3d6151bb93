import { useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { OverlayHost } from '../ui';
import { Question } from './Feedback';
import { ServiceStrips } from './Strips';

/** Keeps everything inside clear of the keyboard, sheets and dialogs included. */
export const KeyboardFrame = ({ children }) => (
  <KeyboardAvoidingView behavior="padding" style={styles.fill}>
    {children}
  </KeyboardAvoidingView>
);

/** Keeps screens clear of the status bar, and draws sheets and dialogs over all of them. */
export function Stage({ children }) {
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <OverlayHost>
      <View style={[styles.fill, { paddingTop: insets.top }]}>
        <ServiceStrips />
        <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
      </View>
      <Question />
    </OverlayHost>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.card } });
