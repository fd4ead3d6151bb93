import { countOf } from '@ride/common/text.js';
import {
  averageRating,
  MAX_RIDES_CREDIT,
  NEUTRAL_RATING,
  RIDES_BEFORE_CREDIT,
  SETTLING_COUNT,
} from '@ride/common/trustScore.js';

export const withMinus = (number) => String(number).replace('-', '−');

export const spellContribution = (points) =>
  `${points > 0 ? '+' : ''}${withMinus(points.toFixed(1))}`;

function explainRating({ ratingCount }, { value, weight }) {
  const sum = `(${value} − ${NEUTRAL_RATING}) × ${weight}`;
  const missing = SETTLING_COUNT - ratingCount;
  if (missing <= 0) return `${countOf(ratingCount, 'rating')}: ${sum}`;
  return `${countOf(ratingCount, 'rating')}, and ${missing} counted as ${NEUTRAL_RATING}: ${sum}`;
}

function explainCancellations({ cancellations, ridesAccepted }, { weight }) {
  const sum = `${cancellations} ÷ ${Math.max(SETTLING_COUNT, ridesAccepted)} × ${withMinus(weight)}`;
  if (ridesAccepted >= SETTLING_COUNT) return `Out of the rides you accepted: ${sum}`;
  return `Counted out of ${SETTLING_COUNT} until you have accepted that many: ${sum}`;
}

/** From a driver's tallies, `spell` gives a factor's real figure and `explain` its arithmetic. */
export const TRUST_FACTORS = {
  rides: {
    label: 'Rides',
    spell: ({ ridesCompleted }) => String(ridesCompleted),
    explain: ({ ridesCompleted }, { weight }) =>
      ridesCompleted < RIDES_BEFORE_CREDIT
        ? `Counts from ${RIDES_BEFORE_CREDIT} completed rides`
        : `${ridesCompleted} × ${weight}, up to +${MAX_RIDES_CREDIT}`,
  },
  rating: {
    label: 'Rating',
    spell: (tallies) => averageRating(tallies)?.toFixed(2) ?? 'None',
    explain: explainRating,
  },
  documents: {
    label: 'Documents',
    spell: ({ lapsedTypeCount }) => `${lapsedTypeCount} lapsed`,
    explain: ({ lapsedTypeCount }, { weight }) => `${lapsedTypeCount} × ${withMinus(weight)}`,
  },
  cancellations: {
    label: 'Cancellations',
    spell: ({ cancellations, ridesAccepted }) => `${cancellations} of ${ridesAccepted}`,
    explain: explainCancellations,
  },
};
