import { labelSchema } from '@ride/common/schemas/places.js';
import { foldText } from '@ride/common/text.js';
import { useWatch } from 'react-hook-form';
import { useApiForm } from '../../hooks/forms/forms';
import { completing } from '../../hooks/forms/saving';
import { useFirst } from '../../hooks/places/first';
import { useSavedPlaces } from '../../hooks/places/places';
import { iconOfLabel } from '../../utils/places';
import { Banner, Inline, Pill, Sheet, SubmitBar, Text, TextField } from '../ui';

const USUAL_LABELS = ['Home', 'Work'];

// A label may be only emoji, which fold to nothing.
const comparable = (label) => foldText(label) || label.trim();

/** Names a place. `write` is sent the label along with `place`'s other fields. */
export function LabelSheet({ title, place, write, onDone, onClose }) {
  const form = useApiForm({
    schema: labelSchema,
    write: completing(write, ({ label }) => ({ ...place, label })),
    defaultValues: { label: place.label ?? '' },
    onDone,
  });
  const typed = useWatch({ control: form.control, name: 'label' });
  // Read once, or the place would be its own namesake as soon as it is saved.
  const others = useFirst(useSavedPlaces().data);
  const namesake = others?.find(
    ({ id, label }) => id !== place.id && comparable(label) === comparable(typed),
  );

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<SubmitBar form={form} label={namesake ? 'Save anyway' : 'Save'} />}
    >
      <Text>{place.addressText}</Text>
      <TextField form={form} name="label" label="Label" onSubmitEditing={form.submit} />
      {namesake && (
        <Banner
          tone="warning"
          title={`Use “${namesake.label}” twice?`}
          message={`It is already your label for ${namesake.addressText}.`}
        />
      )}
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
