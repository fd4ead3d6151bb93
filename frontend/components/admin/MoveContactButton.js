import { normaliseContact } from '@ride/common/contact.js';
import { contactMoveSchema } from '@ride/common/schemas/staff.js';
import { string } from 'yup';
import { completing } from '../../hooks/forms/saving';
import { useAccountStep } from '../../hooks/staff/admin';
import { accountName } from '../../utils/accounts';
import { ReasonButton } from '../account/ReasonButton';
import { TextField } from '../ui';

const schema = contactMoveSchema.shape({
  again: string().test(
    'same',
    'The two do not match.',
    (again = '', { parent }) => normaliseContact(again) === parent.contact,
  ),
});

const TYPING = { autoCapitalize: 'none', autoComplete: 'off', autoCorrect: false };

export function MoveContactButton({ account }) {
  const write = useAccountStep(account.id, 'contact');
  if (account.staffRole !== 'none' || account.status === 'deletion_requested') return null;
  return (
    // The key closes the dialog once the move shows, even if its reply was lost.
    <ReasonButton
      key={account.authId}
      label="Change contact"
      done="Contact changed"
      question={{
        icon: 'account-switch-outline',
        title: `Move ${accountName(account)} to a new contact?`,
        message:
          'Whoever holds it gets this account, so first make sure who is asking. Every device is signed out, and both contacts are told.',
        confirmLabel: 'Move',
      }}
      schema={schema}
      defaultValues={{ contact: '', again: '' }}
      write={completing(write, ({ contact, reason }) => ({ contact, reason }))}
    >
      {(form) => (
        <>
          <TextField form={form} name="contact" label="New e-mail or phone number" {...TYPING} />
          <TextField form={form} name="again" label="Type it again" {...TYPING} />
        </>
      )}
    </ReasonButton>
  );
}
