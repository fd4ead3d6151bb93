import { contact, reasonSchema } from './fields.js';

export const contactMoveSchema = reasonSchema.shape({ contact: contact() });
