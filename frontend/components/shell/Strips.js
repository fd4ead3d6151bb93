import { StyleSheet } from 'react-native';
import { useOnline } from '../../context/connectivity';
import { useUser } from '../../context/session';
import { useConfig } from '../../hooks/server/config';
import { useOutage } from '../../hooks/server/outage';
import { space, tones } from '../../theme';
import { Icon, Inline, Text } from '../ui';

function Strip({ tone, icon, title, message }) {
  const { fill, text } = tones[tone];
  return (
    <Inline
      role="status"
      justify="center"
      gap={6}
      style={[styles.strip, { backgroundColor: fill }]}
    >
      <Icon name={icon} size={14} color={text} />
      <Text variant="meta" color={text} numberOfLines={2} style={styles.words}>
        <Text variant="meta" color={text} style={styles.title}>
          {title}
        </Text>
        {`: ${message}`}
      </Text>
    </Inline>
  );
}

/** What is true of the whole app, shown above every screen. */
export function ServiceStrips() {
  const online = useOnline();
  const outage = useOutage();
  const { demo } = useConfig();
  return (
    <>
      {demo && (
        <Strip
          tone="warning"
          icon="flask-outline"
          title="Demo"
          message="sample people, nothing is kept"
        />
      )}
      {!online && (
        <Strip
          tone="ink"
          icon="cloud-off-outline"
          title="Offline"
          message="saved records only, no changes"
        />
      )}
      {online && outage && (
        <Strip
          tone="ended"
          icon="server-off"
          title="Service problem"
          message="saved records only, trying again"
        />
      )}
    </>
  );
}

export function AccountStrip() {
  const { status, suspensionReason } = useUser();
  if (status === 'suspended') {
    const message = suspensionReason ?? 'you can read your records but not change them';
    return <Strip tone="bad" icon="account-lock" title="Account suspended" message={message} />;
  }
  if (status === 'deletion_requested') {
    const message = 'your profile is hidden, and you can read your records until they are erased';
    return <Strip tone="ended" icon="delete-clock" title="Deletion requested" message={message} />;
  }
  return null;
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.gutter, paddingVertical: 5 },
  words: { flexShrink: 1 },
  title: { fontWeight: '700' },
});
