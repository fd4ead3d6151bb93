import { labelSchema } from '@ride/common/schemas/places.js';
import { useApiForm } from '../../hooks/forms/forms';
import { completing } from '../../hooks/forms/saving';
import { iconOfLabel } from '../../utils/places';
import { Inline, Pill, Sheet, SubmitBar, Text, TextField } from '../ui';

const USUAL_LABELS = ['Home', 'Work'];

/** Names a place. `write` is sent the label along with `place`'s other fields. */
export function LabelSheet({ title, place, write, onDone, onClose }) {
  const form = useApiForm({
    schema: labelSchema,
    write: completing(write, ({ label }) => ({ ...place, label })),
    defaultValues: { label: place.label ?? '' },
    onDone,
  });
  return (
    <Sheet visible title={title} onClose={onClose} footer={<SubmitBar form={form} label="Save" />}>
      <Text>{place.addressText}</Text>
      <TextField form={form} name="label" label="Label" onSubmitEditing={form.submit} />
      <Inline>
        {USUAL_LABELS.map((label) => (
          <Pill
            key={label}
            label={label}
            icon={iconOfLabel(label)}
            onPress={() => form.setValue('label', label, { shouldValidate: true })}
          />
        ))}
      </Inline>
    </Sheet>
  );
}
