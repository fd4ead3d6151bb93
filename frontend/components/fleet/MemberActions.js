import { useMemberStep } from '../../hooks/fleets/fleets';
import { memberName } from '../../utils/fleets';
import { ReasonButton } from '../account/ReasonButton';
import { Banner, Inline } from '../ui';

const STEPS = {
  suspend: {
    label: 'Suspend from fleet',
    verb: 'Suspend',
    done: 'suspended',
    icon: 'account-lock-outline',
    destructive: true,
    message:
      'They cannot use your vehicles until you reinstate them. A ride in one that has not started is cancelled.',
  },
  reinstate: {
    label: 'Reinstate',
    verb: 'Reinstate',
    done: 'reinstated',
    icon: 'account-check-outline',
    message: 'They can use your vehicles again.',
  },
  remove: {
    label: 'Remove from fleet',
    verb: 'Remove',
    done: 'removed',
    icon: 'account-remove-outline',
    destructive: true,
    message:
      'They leave the roster and lose your vehicles. A ride in one that has not started is cancelled. Coming back takes a new invite.',
  },
};

const STEPS_BY_STATUS = { active: ['remove', 'suspend'], suspended: ['remove', 'reinstate'] };

const RIDE_CANCELLED = {
  tone: 'warning',
  title: 'A passenger is waiting for them now',
  message: 'That ride will be cancelled, and the passenger will have to book again.',
};
const RIDE_FINISHES = { title: 'They have a passenger aboard', message: 'That ride will finish.' };
const RIDE_WARNINGS = {
  accepted: RIDE_CANCELLED,
  arrived: RIDE_CANCELLED,
  in_progress: RIDE_FINISHES,
};

function StepButton({ member, step, onDone }) {
  const { label, verb, done, ...question } = STEPS[step];
  const warning = question.destructive && RIDE_WARNINGS[member.rideStatus];
  const name = memberName(member);
  return (
    <ReasonButton
      label={verb}
      button={{ grow: true, variant: 'secondary', accessibilityLabel: label }}
      question={{ ...question, title: `${verb} ${name}?`, confirmLabel: verb }}
      write={useMemberStep(member, step)}
      done={`${name} is ${done}`}
      onDone={onDone}
    >
      {() => warning && <Banner {...warning} />}
    </ReasonButton>
  );
}

/** Each step has a form of its own, so a reason typed for one is never sent with another. */
export const MemberActions = ({ member, onDone }) => (
  <Inline align="stretch">
    {STEPS_BY_STATUS[member.status].map((step) => (
      <StepButton key={step} member={member} step={step} onDone={onDone} />
    ))}
  </Inline>
);
