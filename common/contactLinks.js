export const phoneLink = (number) => `tel:${String(number).replace(/[^\d+]/g, '')}`;

// An address may hold "?" or "&", which would start a mail's headers.
export const mailLink = (address) =>
  `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;
