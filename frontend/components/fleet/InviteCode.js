import { StyleSheet } from 'react-native';
import { useToast } from '../../context/feedback';
import { shareText } from '../../services/otherApps/handoff';
import { linkTo } from '../../services/otherApps/links';
import { colors, space } from '../../theme';
import { formatContact } from '../../utils/contact';
import { formatMoment } from '../../utils/dates';
import { spaceCode } from '../../utils/fleets';
import { Button, Card, Row, RowGroup, Text } from '../ui';

const linkOf = ({ inviteCode }) => linkTo(`join/${inviteCode}`);

export function InviteCode({ invite }) {
  return (
    <>
      <Card large style={styles.card}>
        <Text variant="eyebrow" center>
          Invite code
        </Text>
        <Text variant="hero" center selectable style={styles.code}>
          {spaceCode(invite.inviteCode)}
        </Text>
        <Text variant="meta" center selectable>
          {linkOf(invite)}
        </Text>
      </Card>
      <RowGroup outlined>
        <Row title="Only for" subtitle={formatContact(invite.contact)} />
        <Row title="Works once, until" subtitle={formatMoment(invite.expiresAt)} />
      </RowGroup>
    </>
  );
}

export function ShareInviteButton({ invite, fleet }) {
  const toast = useToast();
  const share = () =>
    shareText(
      `Join ${fleet.name} with the invite code ${spaceCode(invite.inviteCode)}, or open ${linkOf(invite)}`,
    ).then(
      (outcome) => outcome === 'copied' && toast.show({ title: 'Invite copied' }),
      () =>
        toast.show({
          title: 'Sharing is not available',
          body: 'Copy the link by hand.',
          tone: 'bad',
        }),
    );
  return <Button icon="share-variant" label="Share link" onPress={share} />;
}

const styles = StyleSheet.create({
  card: { gap: space.sm, backgroundColor: colors.canvas },
  code: { letterSpacing: 2 },
});
