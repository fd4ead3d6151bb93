const UNREADABLE = 'The photo is too blurred or dark to read. Please take it again in good light.';

const USUAL_REASONS = {
  identity: {
    approved: { 'All matches': 'Your details and selfie match your ID.' },
    rejected: {
      Unreadable: UNREADABLE,
      'Details differ': 'The name or date of birth that you typed differs from your ID.',
      'Face differs': 'We could not match your selfie to the photo on your ID.',
      'ID expired': 'Your ID has expired. Please use a current one.',
    },
  },
  document: {
    approved: { 'All matches': 'The document is current and matches your details.' },
    rejected: {
      Unreadable: UNREADABLE,
      'Details differ': 'The number or dates that you typed differ from the document.',
      'Page missing': 'A side or page is missing. Please photograph all of it.',
      'Other name': 'The document is not in your name.',
    },
  },
};

const POLICY_FAULTS = {
  'No hire cover':
    'This policy does not cover carrying passengers for payment. Ask your insurer for private-hire cover.',
  'Starts later': 'Cover starts later than you typed. Add it again with the day that cover starts.',
  'Ends earlier':
    'Cover ends before the day that you typed is over. Add it again with its last whole day.',
};

function carFaults({ anyCar, fleet, vehicle }) {
  if (anyCar)
    return {
      'One car only': 'This policy does not cover every car. Add it again for its own car.',
    };
  if (fleet)
    return { 'Not the fleet': 'This policy does not cover the whole fleet. Add it for each car.' };
  return vehicle && { 'Other car': 'The document is for another car than the one you chose.' };
}

/** Reasons by their short labels. A reviewer starts from one and edits it. */
export function usualReasonsFor(review, outcome) {
  const usual = USUAL_REASONS[review.kind][outcome];
  if (outcome === 'approved') return usual;
  const isPolicy = review.document?.type === 'insurance';
  return { ...(isPolicy && POLICY_FAULTS), ...usual, ...carFaults(review) };
}
