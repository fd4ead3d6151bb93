import { useMemo } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../theme';
import { ServiceStrips } from './Strips';

/** Keeps everything inside clear of the keyboard, sheets and dialogs included. */
export const KeyboardFrame = ({ children }) => (
  <KeyboardAvoidingView behavior="padding" style={styles.fill}>
    {children}
  </KeyboardAvoidingView>
);

/** Takes care of the status bar once, so that no screen has to. */
export function StatusFrame({ children }) {
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  return (
    <View style={[styles.fill, { paddingTop: insets.top }]}>
      <ServiceStrips />
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: colors.card } });
