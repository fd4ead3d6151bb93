export const MAX_STARS = 5;

const PRAISE = {
  safe_driving: 'Safe driving',
  friendly: 'Friendly',
  clean_car: 'Clean car',
  on_time: 'On time',
  good_route: 'Good route',
};

const COMPLAINTS = {
  unsafe_driving: 'Unsafe driving',
  rude: 'Rude',
  dirty_car: 'Dirty car',
  late: 'Late',
  wrong_fare: 'Asked a different fare',
};

export const RATING_TAGS = { ...PRAISE, ...COMPLAINTS };

const isGoodRating = (stars) => stars >= 4;
export const isLowRating = (stars) => stars <= 2;

export const tagsFor = (stars) => Object.keys(isGoodRating(stars) ? PRAISE : COMPLAINTS);
