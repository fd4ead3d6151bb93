import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { IDENTITY_STATES, isBeingChecked, standingOf } from '../../utils/identity';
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
    body: 'The reason below says what a new submission would need to put right.',
  },
  revoked: {
    title: 'Your approval was revoked',
    body: 'You cannot drive until a new submission is approved. Your documents are then reviewed again.',
  },
};

/** What became of details sent after an approval. `stands` is false if that approval was revoked. */
function Resubmission({ status, reason, stands }) {
  if (isBeingChecked(status)) {
    return (
      <Banner
        icon="account-search"
        title="Your new details are being checked"
        message={
          stands
            ? 'You stay verified meanwhile, under your earlier ones.'
            : 'There is no need to send them again.'
        }
      />
    );
  }
  return (
    stands &&
    status === 'rejected' && (
      <Banner
        tone="bad"
        title="Your new details were rejected"
        message={`${reason}\nYour earlier approval still stands.`}
      />
    )
  );
}

export function IdentityStatus({ verification }) {
  const { state, reason } = standingOf(verification);
  const look = IDENTITY_STATES[state];
  return (
    <>
      {['approved', 'revoked'].includes(state) && (
        <Resubmission {...verification.submission} stands={state === 'approved'} />
      )}
      <Card large style={styles.hero}>
        <IconCircle name={look.icon} tone={look.tone} size={88} />
        <Text variant="hero" heading center>
          {WORDS[state].title}
        </Text>
        <Chip {...look} />
        <Text center>{WORDS[state].body}</Text>
        {reason && (
          <Banner
            tone={look.tone}
            icon="comment-text-outline"
            title="The reviewer’s reason"
            message={reason}
            style={styles.reason}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', paddingTop: space.xl },
  reason: { alignSelf: 'stretch' },
});
