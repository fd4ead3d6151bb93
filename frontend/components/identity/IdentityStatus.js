import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { IDENTITY_STATES } from '../../utils/identity';
import { Banner, Card, Chip, IconCircle, Text } from '../ui';

const WORDS = {
  none: {
    title: 'Verify your identity',
    body: 'You do this once, and it counts in every mode. It takes about two minutes.',
  },
  pending: {
    title: 'Checking your photos',
    body: 'Automatic checks run first, then a person decides. You can leave this screen.',
  },
  in_review: {
    title: 'With a reviewer',
    body: 'A person is checking your details. We will notify you of the decision and the reason.',
  },
  approved: {
    title: 'You are verified',
    body: 'When you drive, passengers see a verified badge with your first name and last initial.',
  },
  rejected: {
    title: 'We could not verify you',
    body: 'Read the reason below, then submit again.',
  },
};

export function IdentityStatus({ status, reason }) {
  const state = IDENTITY_STATES[status];
  const decided = ['approved', 'rejected'].includes(status);
  return (
    <Card large style={styles.hero}>
      <IconCircle name={state.icon} tone={state.tone} size={88} />
      <Text variant="hero" heading center>
        {WORDS[status].title}
      </Text>
      <Chip {...state} />
      <Text center>{WORDS[status].body}</Text>
      {decided && (
        <Banner
          tone={state.tone}
          icon="comment-text-outline"
          title="The reviewer’s reason"
          message={reason}
          style={styles.reason}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: space.xl },
  reason: { alignSelf: 'stretch' },
});
