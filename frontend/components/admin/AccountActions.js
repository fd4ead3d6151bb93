import { STAFF_ROLES } from '@ride/common/accounts.js';
import { MIN_REASON_LENGTH } from '@ride/common/limits.js';
import { roleSchema } from '@ride/common/schemas/staff.js';
import { useAccountStep } from '../../hooks/staff/admin';
import { ROLE_LABELS, accountName } from '../../utils/accounts';
import { ReasonButton } from '../account/ReasonButton';
import { Bound, Inline, Segments } from '../ui';

const ROLES = STAFF_ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));

const roleField = (form) => (
  <Bound form={form} name="staffRole">
    {({ value, onChange }) => (
      <Segments label="Role" options={ROLES} value={value} onChange={onChange} />
    )}
  </Bound>
);

const STEPS = {
  role: {
    label: 'Change role',
    done: 'Role changed',
    title: (name) => `Change the role of ${name}?`,
    question: {
      icon: 'shield-account-outline',
      message: 'Reviewers see identity photos and documents. Admins also manage accounts.',
      confirmLabel: 'Change',
    },
    schema: roleSchema,
    children: roleField,
  },
  suspend: {
    label: 'Suspend account',
    done: 'Account suspended',
    title: (name) => `Suspend ${name}?`,
    question: {
      icon: 'account-lock-outline',
      message:
        'They can still read their records, but cannot book, drive or invite. A ride that has not started is cancelled.',
      confirmLabel: 'Suspend',
      destructive: true,
    },
  },
  reinstate: {
    label: 'Reinstate account',
    done: 'Account reinstated',
    title: (name) => `Reinstate ${name}?`,
    question: {
      icon: 'account-check-outline',
      message: 'They can use the app in full again.',
      confirmLabel: 'Reinstate',
    },
  },
  erase: {
    label: 'Erase account',
    done: 'Account erased',
    title: (name) => `Erase ${name}?`,
    question: {
      icon: 'delete-forever-outline',
      message:
        'Their name, contact, photos, places and messages are removed for good. History and audit entries stay under a bare id.',
      confirmLabel: 'Erase',
      destructive: true,
    },
    reasonField: {
      hint: `At least ${MIN_REASON_LENGTH} characters. It stays on record, so leave personal details out.`,
    },
  },
};

const STEPS_BY_STATUS = {
  active: ['role', 'suspend'],
  suspended: ['role', 'reinstate'],
  deletion_requested: ['erase'],
};

function StepButton({ account, step }) {
  const { title, question, ...options } = STEPS[step];
  return (
    <ReasonButton
      {...options}
      button={{ grow: true, disabled: step === 'erase' && account.hasOpenSafetyReport }}
      question={{ ...question, title: title(accountName(account)) }}
      defaultValues={{ staffRole: account.staffRole }}
      write={useAccountStep(account.id, step)}
    />
  );
}

/** What an admin can do to an account. The key starts a blank form for each new role. */
export const AccountActions = ({ account }) => (
  <Inline align="stretch">
    {STEPS_BY_STATUS[account.status].map((step) => (
      <StepButton key={step + account.staffRole} account={account} step={step} />
    ))}
  </Inline>
);
