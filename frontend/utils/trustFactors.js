import {
  MAX_PENALTY,
  MAX_RIDES_CREDIT,
  NEUTRAL_RATING,
  RIDES_BEFORE_CREDIT,
  SETTLING_COUNT,
} from '@ride/common/trustScore.js';

const trimmed = (value, decimals) => String(Number(value.toFixed(decimals)));

export const withMinus = (number) => String(number).replace('-', '−');

export const spellContribution = (points) =>
  `${points > 0 ? '+' : ''}${withMinus(points.toFixed(1))}`;

export const TRUST_FACTORS = {
  rides: {
    label: 'Rides',
    icon: 'car',
    spell: String,
    moves: `From your ${RIDES_BEFORE_CREDIT}th completed ride, every ride counts, up to +${MAX_RIDES_CREDIT}.`,
  },
  rating: {
    label: 'Rating',
    icon: 'star-outline',
    spell: (value) => value.toFixed(2),
    moves: `An average above ${NEUTRAL_RATING} adds and one below takes away; until you have ${SETTLING_COUNT} ratings, the missing ones count as ${NEUTRAL_RATING}.`,
  },
  documents: {
    label: 'Documents',
    icon: 'file-document-outline',
    spell: (value) => `${value} lapsed`,
    moves: 'A required document that has lapsed costs points until its renewal is approved.',
  },
  cancellations: {
    label: 'Cancellations',
    icon: 'close-circle-outline',
    spell: (value) => `${trimmed(value * 100, 1)}%`,
    moves: `Cancelling rides that you accepted costs up to ${MAX_PENALTY}; declines, missed requests and no-shows are free.`,
  },
};
