import { MAX_PENALTY } from '@ride/common/trustScore.js';
import { StyleSheet, View } from 'react-native';
import { FactorTable } from '../../components/driving/FactorTable';
import { Card, Inline, QueryState, Screen, Section, Text } from '../../components/ui';
import { useTrustScore } from '../../hooks/rides/driving';
import { colors, radius } from '../../theme';

const ScoreCard = ({ score, baseline }) => (
  <Card large>
    <Inline align="baseline">
      <Text variant="display" testID="trust-score" style={styles.score}>
        {score}
      </Text>
      <Text color="muted">out of 100</Text>
    </Inline>
    <View aria-hidden style={styles.track}>
      <View style={[styles.bar, { width: `${score}%` }]} />
    </View>
    <Text>{`Everyone starts at ${baseline}, and being new costs nothing. Passengers see the number, and only you see how it adds up.`}</Text>
  </Card>
);

export function TrustScoreScreen() {
  const query = useTrustScore();
  return (
    <Screen>
      <QueryState query={query}>
        {(trust) => (
          <>
            <ScoreCard {...trust} />
            <Section title="How it adds up">
              <FactorTable {...trust} />
            </Section>
            <Text color="muted">
              {`Ratings and cancellations can each cost at most ${MAX_PENALTY}. A required document that lapses costs points until its renewal counts. Declines, missed requests, no-shows and “Felt unsafe” are free.`}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  score: { fontSize: 56, lineHeight: 60 },
  track: { height: 10, borderRadius: radius.pill, backgroundColor: colors.border },
  bar: { height: 10, borderRadius: radius.pill, backgroundColor: colors.ink },
});
