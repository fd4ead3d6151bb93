const CHECK_RESULTS = {
  matches: { label: 'Matches', icon: 'check-circle', tone: 'good' },
  differs: { label: 'Differs', icon: 'close-circle', tone: 'bad' },
  unreadable: { label: 'Unreadable', icon: 'help-circle', tone: 'warning' },
};

// "Matches" says little about sharpness or a date, so those checks have their own words.
const SHARPNESS = { matches: 'Sharp', unreadable: 'Blurred' };

const CHECKS = {
  id_sharpness: { title: 'ID photo', ...SHARPNESS },
  selfie_sharpness: { title: 'Selfie', ...SHARPNESS },
  name: { title: 'Name on the ID' },
  date_of_birth: { title: 'Date of birth on the ID' },
  passport_zone: { title: 'Passport check digits', matches: 'Correct', differs: 'Wrong' },
  passport_expiry: { title: 'Passport expiry', matches: 'In date', differs: 'Expired' },
};

export function describeCheck({ name, result }) {
  const check = CHECKS[name] ?? { title: name };
  const chip = CHECK_RESULTS[result];
  return { title: check.title, chip: { ...chip, label: check[result] ?? chip.label } };
}
