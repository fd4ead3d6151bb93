import { StyleSheet } from 'react-native';
import { useOpen } from '../../hooks/screen/navigation';
import { colors, radius, size, space } from '../../theme';
import { ACTION_LOOKS, actorOf, describeState, targetOf } from '../../utils/audit';
import { formatMoment } from '../../utils/dates';
import { Card, Icon, IconCircle, Inline, Stack, Text, Touchable } from '../ui';

const Line = ({ label, children }) => (
  <Text>
    <Text color="muted">{`${label}: `}</Text>
    {children}
  </Text>
);

/** A line that leads to an account, if it names one. */
function PersonLine({ userId, ...line }) {
  const open = useOpen();
  if (!userId) return <Line {...line} />;
  return (
    <Touchable role="link" style={styles.person} onPress={() => open('User', { userId })}>
      <Stack grow>
        <Line {...line} />
      </Stack>
      <Icon name="chevron-right" color="muted" />
    </Touchable>
  );
}

const State = ({ label, state }) => (
  <Stack grow gap={2} style={styles.state}>
    <Text variant="eyebrow">{label}</Text>
    <Text>{describeState(state)}</Text>
  </Stack>
);

export function AuditCard({ entry }) {
  const { action, reason, fleetName, before, after, createdAt } = entry;
  const { label, icon, tone } = ACTION_LOOKS[action];
  return (
    <Card role="article" aria-label={label}>
      <Inline gap={space.md}>
        <IconCircle name={icon} tone={tone} />
        <Stack grow gap={2}>
          <Text variant="row">{label}</Text>
          <Text variant="meta">{formatMoment(createdAt)}</Text>
        </Stack>
      </Inline>
      <Stack gap={2}>
        <PersonLine label="Actor" userId={entry.actorId}>
          {actorOf(entry)}
        </PersonLine>
        <PersonLine label="Target" userId={entry.subjectId}>
          {targetOf(entry)}
        </PersonLine>
        {fleetName && <Line label="Fleet">{fleetName}</Line>}
        {reason && <Line label="Reason">{reason}</Line>}
      </Stack>
      {(before || after) && (
        <Inline align="stretch">
          {before && <State label="Before" state={before} />}
          <State label="After" state={after} />
        </Inline>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  person: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center' },
  state: { padding: 10, borderRadius: radius.inset, backgroundColor: colors.canvas },
});
