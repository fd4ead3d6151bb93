import { isVerified } from '@ride/common/accounts.js';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { formatContact } from '../../utils/contact';
import { IDENTITY_STATES } from '../../utils/identity';
import { MODE_DETAILS } from '../../utils/modes';
import { Avatar, Card, Chip, Inline, Stack, Text } from '../ui';

export function ProfileHero({ user, mode }) {
  const { label, icon } = MODE_DETAILS[mode];
  return (
    <Card large style={styles.hero}>
      <Avatar name={user.displayName} size={72} ringed />
      <Stack gap={2} style={styles.names}>
        <Text variant="header" center>
          {user.displayName}
        </Text>
        <Text color="muted" center>
          {formatContact(user.authId)}
        </Text>
      </Stack>
      <Inline wrap justify="center">
        <Chip tone="ink" icon={icon} label={label} />
        {isVerified(user) && <Chip {...IDENTITY_STATES.approved} label="Verified" />}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingVertical: space.xl },
  names: { alignSelf: 'stretch' },
});
