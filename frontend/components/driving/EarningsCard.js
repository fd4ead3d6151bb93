import { RATING_TAGS, tagsFor, MAX_STARS } from '@ride/common/rating.js';
import { countOf } from '@ride/common/text.js';
import { useDriverSummary } from '../../hooks/rides/driving';
import { useRegion } from '../../hooks/account/region';
import { spellEarnings } from '../../utils/rides';
import { Card, Inline, QueryState, StatTile, Tag } from '../ui';

const PRAISE = tagsFor(MAX_STARS);

/** Earnings in the driver's own day and week, and what passengers have said. */
export function EarningsCard() {
  const { currency } = useRegion();
  return (
    <Card>
      <QueryState query={useDriverSummary()}>
        {({ today, week, ratingAverage, ratingCount, tagTotals, trustedByCount }) => (
          <>
            <Inline>
              <StatTile
                value={spellEarnings(today, currency)}
                label={`Today\n${countOf(today.rides, 'ride')}`}
              />
              <StatTile
                value={spellEarnings(week, currency)}
                label={`This week\n${countOf(week.rides, 'ride')}`}
              />
              <StatTile
                value={ratingAverage?.toFixed(2) ?? '–'}
                label={`Average\n${countOf(ratingCount, 'rating')}`}
              />
            </Inline>
            {(trustedByCount > 0 || Object.keys(tagTotals).length > 0) && (
              <Inline wrap gap={6}>
                {trustedByCount > 0 && (
                  <Tag
                    icon="heart"
                    tone="done"
                    label={`Trusted by ${countOf(trustedByCount, 'passenger')}`}
                  />
                )}
                {Object.entries(tagTotals)
                  .sort(([, one], [, other]) => other - one)
                  .map(([tag, total]) => (
                    <Tag
                      key={tag}
                      icon={PRAISE.includes(tag) ? 'thumb-up-outline' : 'thumb-down-outline'}
                      label={`${RATING_TAGS[tag]} ${total}`}
                    />
                  ))}
              </Inline>
            )}
          </>
        )}
      </QueryState>
    </Card>
  );
}
