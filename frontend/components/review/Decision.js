import { reasonSchema } from '@ride/common/schemas/fields.js';
import { countOf } from '@ride/common/text.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useApiForm } from '../../hooks/forms/forms';
import { useDecide } from '../../hooks/staff/reviews';
import { questionFor, subjectOf, warningsOf } from '../../utils/checks';
import { Banner, Button, Inline, Pill, ReasonField, Sheet, SubmitBar } from '../ui';

const LOOKS = {
  approved: { verb: 'Approve', icon: 'check', variant: 'primary', submit: 'Submit approval' },
  rejected: { verb: 'Reject', icon: 'close', variant: 'destructive', submit: 'Submit rejection' },
};

const UNREADABLE = 'The photo is too blurred or dark to read. Please take it again in good light.';

// A reviewer starts from one of these and edits it.
const USUAL_REASONS = {
  identity: {
    approved: { 'All matches': 'Your details and selfie match your ID.' },
    rejected: {
      Unreadable: UNREADABLE,
      'Details differ': 'The name or date of birth that you typed differs from your ID.',
      'Face differs': 'We could not match your selfie to the photo on your ID.',
      'ID expired': 'Your ID has expired. Please use a current one.',
    },
  },
  document: {
    approved: { 'All matches': 'The document is current and matches your details.' },
    rejected: {
      Unreadable: UNREADABLE,
      'Details differ': 'The number or dates that you typed differ from the document.',
      'Page missing': 'A side or page is missing. Please photograph all of it.',
      'Other name': 'The document is not in your name.',
    },
  },
};

function carReasons({ anyCar, vehicle }) {
  if (anyCar) {
    return { 'Not any car': 'This policy does not cover every car. Add it again for its own car.' };
  }
  return vehicle && { 'Other car': 'The document is for another car than the one you chose.' };
}

/** The warnings again, and what an approval vouches for, at the moment of giving it. */
function BeforeApproving({ review }) {
  const warnings = warningsOf(review);
  const question = questionFor(review);
  return (
    <>
      {warnings.length > 0 && (
        <Banner
          tone={warnings[0].tone}
          title={`Approve despite ${countOf(warnings.length, 'warning')}?`}
          message={warnings.map(({ title }) => `${title}.`).join(' ')}
        />
      )}
      {question && <Banner {...question} />}
    </>
  );
}

/** The button for one outcome, and the sheet that asks for its reason. */
export function Decision({ review, outcome, onDecided }) {
  const [asking, setAsking] = useState(false);
  const { verb, icon, variant, submit } = LOOKS[outcome];
  const usualReasons = {
    ...USUAL_REASONS[review.kind][outcome],
    ...(outcome === 'rejected' && carReasons(review)),
  };
  const form = useApiForm({
    schema: reasonSchema,
    defaultValues: { reason: '' },
    write: useDecide(review.id, outcome),
    onDone(result) {
      setAsking(false);
      onDecided(outcome, result);
    },
  });
  const hasReason = reasonSchema.isValidSync({
    reason: useWatch({ control: form.control, name: 'reason' }),
  });

  return (
    <>
      <Button
        grow
        variant={variant}
        icon={icon}
        label={verb}
        disabled={form.write.disabled}
        onPress={() => setAsking(true)}
      />
      <Sheet
        title={`${verb} ${subjectOf(review).toLowerCase()}`}
        visible={asking}
        onClose={() => setAsking(false)}
        footer={<SubmitBar form={form} variant={variant} label={submit} disabled={!hasReason} />}
      >
        {outcome === 'approved' && <BeforeApproving review={review} />}
        <Inline wrap>
          {Object.entries(usualReasons).map(([label, reason]) => (
            <Pill key={label} label={label} onPress={() => form.setValue('reason', reason)} />
          ))}
        </Inline>
        <ReasonField form={form} />
      </Sheet>
    </>
  );
}
