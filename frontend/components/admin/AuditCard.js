import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { ACTION_LOOKS, actorOf, describeState, targetOf } from '../../utils/audit';
import { formatMoment } from '../../utils/dates';
import { Card, IconCircle, Inline, Stack, Text } from '../ui';

const Line = ({ label, children }) => (
  <Text>
    <Text color="muted">{`${label}: `}</Text>
    {children}
  </Text>
);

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
        <Line label="Actor">{actorOf(entry)}</Line>
        <Line label="Target">{targetOf(entry)}</Line>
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
  state: { padding: 10, borderRadius: radius.inset, backgroundColor: colors.canvas },
});
