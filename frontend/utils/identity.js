export const IDENTITY_STATES = {
  none: { label: 'Not verified', icon: 'shield-outline', tone: 'neutral' },
  pending: { label: 'Pending', icon: 'timer-sand', tone: 'waiting' },
  in_review: { label: 'In review', icon: 'account-search', tone: 'waiting' },
  approved: { label: 'Approved', icon: 'check-decagram', tone: 'good' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'bad' },
};
