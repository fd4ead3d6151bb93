export const IDENTITY_STEPS = [
  {
    fields: ['legalName', 'dateOfBirth', 'countryCode'],
    icon: 'pencil-outline',
    title: 'Your details',
    hint: 'Exactly as they are printed on your ID.',
  },
  {
    fields: ['idImage'],
    icon: 'card-account-details-outline',
    title: 'Photograph your ID',
    hint: 'A passport, driving licence or national ID card.',
    guide: {
      label: 'Your ID photo',
      facing: 'back',
      outline: 'card-account-details-outline',
      frame: { width: '100%', maxWidth: 340, aspectRatio: 1.6 },
      tips: [
        'Lay it flat, with your photo facing up.',
        'Get all four corners in, with no glare.',
        'Check that the small print is sharp.',
      ],
    },
  },
  {
    fields: ['selfie'],
    icon: 'account-box-outline',
    title: 'Take a selfie',
    hint: 'A reviewer compares it with your ID.',
    guide: {
      label: 'Your selfie',
      facing: 'front',
      outline: 'account-outline',
      frame: { width: 172, aspectRatio: 0.8 },
      tips: [
        'Face the light and look at the camera.',
        'Take off sunglasses and anything that hides your face.',
        'Have nobody else in the picture.',
      ],
    },
  },
];
