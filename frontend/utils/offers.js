export const ORDERS = [
  { value: 'nearest', label: 'Nearest' },
  { value: 'cheapest', label: 'Cheapest' },
  { value: 'score', label: 'Most trusted' },
];

// The server sends the nearest first, and ties keep that order.
const RANKS = {
  nearest: () => 0,
  cheapest: (offer) => Number(offer.fareEstimate),
  score: (offer) => -offer.driver.trustScore,
};

/** The passenger's trusted drivers lead, whatever the order. */
export const sortOffers = (offers, order) =>
  [...offers].sort(
    (one, other) => other.trusted - one.trusted || RANKS[order](one) - RANKS[order](other),
  );
