import { STAFF_ROLES } from '@ride/common/accounts.js';
import { MIN_REASON_LENGTH } from '@ride/common/limits.js';
import { roleSchema } from '@ride/common/schemas/staff.js';
import { countOf } from '@ride/common/text.js';
import { useAccountStep } from '../../hooks/staff/admin';
import { ROLE_LABELS, accountName } from '../../utils/accounts';
import { ReasonButton } from '../account/ReasonButton';
import { Banner, Bound, Inline, Segments } from '../ui';

const ROLES = STAFF_ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));

const roleField = (form) => (
  <Bound form={form} name="staffRole">
    {({ value, onChange }) => (
      <Segments label="Role" options={ROLES} value={value} onChange={onChange} />
    )}
  </Bound>
);

function describeLosses({ openReports, fleets, fleetMembers, rides }) {
  const losses = [
    openReports > 0 &&
      `${countOf(openReports, 'open report')} by other people will lose the text and messages. Answer them first.`,
    fleets.length > 0 &&
      `${fleets.join(', ')} will close, and ${countOf(fleetMembers, 'member')} will lose the vehicles.`,
    rides > 0 &&
      `The records of ${countOf(rides, 'ride')} will lose this person’s details. If your licence requires them, download the ride records first.`,
  ];
  return losses.filter(Boolean).join('\n\n');
}

function lossesToOthers(form, { erasureEffects }) {
  const message = erasureEffects && describeLosses(erasureEffects);
  return message ? <Banner tone="warning" title="What others will lose" message={message} /> : null;
}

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
    extra: roleField,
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
    extra: lossesToOthers,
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
  const { title, question, extra, ...options } = STEPS[step];
  return (
    <ReasonButton
      {...options}
      button={{ grow: true, disabled: step === 'erase' && account.hasOpenSafetyReport }}
      question={{ ...question, title: title(accountName(account)) }}
      defaultValues={{ staffRole: account.staffRole }}
      write={useAccountStep(account.id, step)}
    >
      {(form) => extra?.(form, account)}
    </ReasonButton>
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
