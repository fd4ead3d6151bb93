export const ORDERS = [
  { value: 'nearest', label: 'Nearest' },
  { value: 'cheapest', label: 'Cheapest' },
  { value: 'score', label: 'Highest score' },
];
