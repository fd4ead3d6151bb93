import { isEmail } from '@ride/common/contact.js';
import { formatIncompletePhoneNumber } from 'libphonenumber-js';

export const formatContact = (contact) =>
  isEmail(contact) ? contact : formatIncompletePhoneNumber(contact);
