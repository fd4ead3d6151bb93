import { reasonSchema } from '@ride/common/schemas/fields.js';
import { countOf } from '@ride/common/text.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useConfirm } from '../../context/feedback';
import { useApiForm } from '../../hooks/forms/forms';
import { useDecide } from '../../hooks/staff/reviews';
import { adviceFor, hireUseOf, promisesFor, subjectOf, warningsOf } from '../../utils/checks';
import { usualReasonsFor } from '../../utils/usualReasons';
import {
  Banner,
  Button,
  Icon,
  Inline,
  Pill,
  ReasonField,
  Row,
  RowGroup,
  Sheet,
  SubmitBar,
} from '../ui';

const OUTCOME_LOOKS = {
  rejected: { verb: 'Reject', noun: 'rejection', icon: 'close', variant: 'destructive' },
  approved: { verb: 'Approve', noun: 'approval', icon: 'check', variant: 'primary' },
};

const OVERRULE = {
  title: 'Approve a policy that seems to exclude passengers?',
  message:
    'Every passenger will be told that the ride is insured. Go on only if you have read on the paper that it covers carrying passengers for payment.',
  confirmLabel: 'Approve anyway',
  destructive: true,
};

/** Repeats the warnings at the moment of approving, with the boxes that the reviewer must tick. */
function BeforeApproving({ review, ticked, onTick }) {
  const warnings = warningsOf(review);
  const promises = promisesFor(review);
  return (
    <>
      {warnings.length > 0 && (
        <Banner
          tone={warnings[0].tone}
          title={`Approve despite ${countOf(warnings.length, 'warning')}?`}
          message={warnings.map(({ title }) => `${title}.`).join(' ')}
        />
      )}
      {promises.length > 0 && (
        <RowGroup outlined>
          {promises.map(({ title, subtitle }) => (
            <Row
              key={title}
              role="checkbox"
              aria-checked={Boolean(ticked[title])}
              left={
                <Icon
                  name={ticked[title] ? 'checkbox-marked' : 'checkbox-blank-outline'}
                  size={26}
                />
              }
              right={null}
              title={title}
              subtitle={subtitle}
              onPress={() => onTick({ ...ticked, [title]: !ticked[title] })}
            />
          ))}
        </RowGroup>
      )}
      {adviceFor(review).map((advice) => (
        <Banner key={advice.title} {...advice} />
      ))}
    </>
  );
}

function describeLateness({ status, revocable }, outcome) {
  const title = 'This is no longer waiting';
  if (outcome === 'rejected' && revocable) {
    const message =
      'A colleague approved it first, so your rejection is not recorded. If you disagree, close this and revoke the approval.';
    return { title, message };
  }
  if (status === 'pending') return { title, message: 'It has left the queue with no decision.' };
  const state = status === 'valid' ? 'approved' : status;
  return { title, message: `It is already ${state}. Close this to read its history.` };
}

/** One outcome's button and reason sheet. The sheet stays open if a colleague decides first. */
export function Decision({ review, outcome, onDecided }) {
  const { verb, noun, icon, variant } = OUTCOME_LOOKS[outcome];
  const [asking, setAsking] = useState(false);
  const approving = outcome === 'approved';
  const overrules = approving && hireUseOf(review)?.result === 'differs';
  const [ticked, setTicked] = useState({});
  const confirm = useConfirm();
  const unguarded = useApiForm({
    schema: reasonSchema,
    defaultValues: { reason: '' },
    write: useDecide(review.id, { outcome, confirm: overrules }),
    onDone(result) {
      setAsking(false);
      onDecided(outcome, result);
    },
  });
  const reason = useWatch({ control: unguarded.control, name: 'reason' });
  const ready =
    review.open &&
    reasonSchema.isValidSync({ reason }) &&
    (!approving || promisesFor(review).every(({ title }) => ticked[title]));

  // The keyboard can submit too, so the button is not the only guard.
  async function submit() {
    if (ready && (!overrules || (await confirm(OVERRULE)))) unguarded.submit();
  }
  const form = { ...unguarded, submit };
  const isLate = !review.open && !form.write.pending;

  return (
    <>
      {review.open && (
        <Button
          grow
          variant={variant}
          icon={icon}
          label={verb}
          disabled={form.write.disabled}
          onPress={() => setAsking(true)}
        />
      )}
      <Sheet
        title={`${verb} ${subjectOf(review).toLowerCase()}`}
        visible={asking}
        onClose={() => setAsking(false)}
        footer={
          isLate ? (
            <Banner tone="bad" {...describeLateness(review, outcome)} />
          ) : (
            <SubmitBar form={form} variant={variant} label={`Submit ${noun}`} disabled={!ready} />
          )
        }
      >
        {approving && <BeforeApproving review={review} ticked={ticked} onTick={setTicked} />}
        <Inline wrap>
          {Object.entries(usualReasonsFor(review, outcome)).map(([label, words]) => (
            <Pill key={label} label={label} onPress={() => form.setValue('reason', words)} />
          ))}
        </Inline>
        <ReasonField form={form} />
      </Sheet>
    </>
  );
}
