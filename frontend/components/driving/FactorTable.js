import { exactTotal } from '@ride/common/trustScore.js';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, space, tones } from '../../theme';
import { spellContribution, TRUST_FACTORS, withMinus } from '../../utils/trustFactors';
import { Card, Text } from '../ui';

const COLUMN_SHARES = [1.7, 1.1, 0.9, 1.5];
// The columns just fit a phone this wide, so their text grows only as far as the width allows.
const NARROWEST = 320;

function TableRow({ cells, working, role = 'cell', variant = 'body', lastColor = 'ink', style }) {
  const { width } = useWindowDimensions();
  const last = cells.length - 1;
  return (
    <View role="row" style={[styles.row, style]}>
      {cells.map((cell, index) => (
        <Text
          key={index}
          role={role}
          maxFontSizeMultiplier={Math.max(1, width / NARROWEST)}
          variant={
            role === 'cell' && [0, last].includes(index) && variant === 'body' ? 'label' : variant
          }
          color={role === 'cell' && index === last ? lastColor : undefined}
          style={[{ flexGrow: COLUMN_SHARES[index] }, styles.cell, index > 0 && styles.number]}
        >
          {cell}
        </Text>
      ))}
      {working && (
        <Text role="cell" variant="meta" style={styles.working}>
          {working}
        </Text>
      )}
    </View>
  );
}

const colorOf = (points) => (points ? tones[points > 0 ? 'good' : 'bad'].text : 'ink');

/** The sum, line by line, from the baseline to the score. */
export function FactorTable({ baseline, factors, score, tallies }) {
  const total = exactTotal(factors);
  return (
    <Card role="table" aria-label="How your score adds up" style={styles.table}>
      <TableRow
        role="columnheader"
        variant="meta"
        cells={['Factor', 'Value', 'Weight', 'Contribution']}
        style={styles.head}
      />
      <TableRow cells={['Baseline', '', '', baseline.toFixed(1)]} />
      {factors.map(({ name, value, weight, contribution }) => (
        <TableRow
          key={name}
          cells={[
            TRUST_FACTORS[name].label,
            TRUST_FACTORS[name].spell(tallies),
            withMinus(weight),
            spellContribution(contribution),
          ]}
          working={TRUST_FACTORS[name].explain(tallies, { value, weight })}
          lastColor={colorOf(contribution)}
        />
      ))}
      <TableRow
        variant="row"
        cells={[
          'Score',
          '',
          '',
          total === score ? score : `${withMinus(total.toFixed(1))} → ${score}`,
        ]}
        style={styles.total}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: space.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  head: { borderTopWidth: 0 },
  total: { borderTopWidth: 1.5, borderTopColor: colors.ink },
  working: { width: '100%', paddingTop: 2 },
  cell: { flexBasis: 0, minWidth: 'auto' },
  number: { paddingLeft: space.xs, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
