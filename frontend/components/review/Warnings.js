import { StyleSheet } from 'react-native';
import { useOpen } from '../../hooks/screen/navigation';
import { colors, radius, space, tones } from '../../theme';
import { accountName, accountStateOf } from '../../utils/accounts';
import { UNCHECKED, warningsOf } from '../../utils/checks';
import { Banner, Chip, Inline, Row, Stack, Text } from '../ui';

const Value = ({ label, value }) => (
  <Stack grow gap={2} style={[styles.inset, styles.value]}>
    <Text variant="meta">{label}</Text>
    <Text variant={value ? 'row' : 'body'} selectable>
      {value ?? 'Not found'}
    </Text>
  </Stack>
);

function OtherAccount({ owner }) {
  const open = useOpen();
  return (
    <Row
      title={accountName(owner)}
      onPress={() => open('User', { userId: owner.id })}
      style={[styles.inset, styles.details]}
    >
      <Inline>
        <Chip {...accountStateOf(owner)} />
      </Inline>
    </Row>
  );
}

const Warning = ({ warning: { tone, title, message, typed, read, account } }) => (
  <Stack gap={0} style={[styles.warning, { backgroundColor: tones[tone].fill }]}>
    <Banner tone={tone} title={title} message={message} />
    {account && <OtherAccount owner={account} />}
    {(typed ?? read) && (
      <Inline align="stretch" style={styles.details}>
        {typed && <Value label="They typed" value={typed} />}
        <Value label="On the photo" value={read} />
      </Inline>
    )}
  </Stack>
);

/** What should stop a reviewer, in words, with what was read beside what was typed. */
export function Warnings({ review }) {
  const warnings = warningsOf(review);
  const unchecked = UNCHECKED[review.checksState];
  return (
    <>
      {warnings.length > 0 && (
        <Inline wrap align="stretch">
          {warnings.map((warning) => (
            <Warning key={warning.key} warning={warning} />
          ))}
        </Inline>
      )}
      {unchecked && <Banner {...unchecked} title={unchecked.label} />}
    </>
  );
}

const styles = StyleSheet.create({
  warning: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 340,
    justifyContent: 'space-between',
    borderRadius: radius.card,
  },
  details: { marginHorizontal: space.sm, marginBottom: space.sm },
  inset: { paddingHorizontal: space.md, borderRadius: radius.inset, backgroundColor: colors.card },
  value: { paddingVertical: 10 },
});
