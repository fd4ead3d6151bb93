import { countOf } from '@ride/common/text.js';
import { useState } from 'react';
import { space, tones } from '../../theme';
import { passedChecksOf, warningsOf } from '../../utils/checks';
import { Icon, Inline, Row, RowGroup, Stack, Text } from '../ui';

/** One line for all the checks that passed, which unfolds to name them. */
export function PassedChecks({ review }) {
  const [unfolded, setUnfolded] = useState(false);
  const { passed, notChecked } = passedChecksOf(review);
  if (passed.length === 0) return null;
  const isAll = passed.length > 1 && !notChecked && !warningsOf(review).length;
  return (
    <RowGroup>
      <Row
        icon="check"
        tone={isAll ? 'good' : 'neutral'}
        title={`${isAll ? 'All ' : ''}${countOf(passed.length, 'check')} passed`}
        subtitle={notChecked ? `Not checked: ${notChecked}.` : 'They only advise.'}
        right={<Icon name={unfolded ? 'chevron-up' : 'chevron-down'} color="muted" />}
        aria-expanded={unfolded}
        onPress={() => setUnfolded(!unfolded)}
      />
      {unfolded && (
        <Stack gap={space.sm} style={{ paddingVertical: space.md }}>
          {passed.map(({ key, title }) => (
            <Inline key={key}>
              <Icon name="check" size={18} color={tones.good.text} />
              <Text style={{ flex: 1 }}>{title}</Text>
            </Inline>
          ))}
        </Stack>
      )}
    </RowGroup>
  );
}
