import { StyleSheet, View } from 'react-native';
import { FactorTable } from '../../components/driving/FactorTable';
import {
  Card,
  Inline,
  QueryState,
  Row,
  RowGroup,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useTrustScore } from '../../hooks/rides/driving';
import { colors, radius } from '../../theme';
import { TRUST_FACTORS } from '../../utils/trustFactors';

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
            <Section title="What moves it">
              <RowGroup>
                {Object.values(TRUST_FACTORS).map(({ label, icon, moves }) => (
                  <Row key={label} prose icon={icon} title={label} subtitle={moves} />
                ))}
              </RowGroup>
            </Section>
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
