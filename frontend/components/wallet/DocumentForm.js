import { shiftDate } from '@ride/common/calendar.js';
import { DOCUMENT_LABELS, DOCUMENT_TYPES } from '@ride/common/documents.js';
import { documentSchema } from '@ride/common/schemas/documents.js';
import { useWatch } from 'react-hook-form';
import { useAddDocument, useOwnVehicles } from '../../hooks/wallet/documents';
import { useDraftForm } from '../../hooks/forms/drafts';
import { useToday } from '../../hooks/screen/time';
import { DOCUMENT_ICONS, describeVehicle } from '../../utils/documents';
import { PhotoField, photosRule } from '../photos/PhotoField';
import { UploadBar } from '../photos/UploadBar';
import { Banner, Button, Inline, Screen, SelectField, Text, TextField } from '../ui';
import { DateField } from '../ui/DateField';

const schema = documentSchema.shape({ photos: photosRule });

const TYPES = DOCUMENT_TYPES.map((type) => ({
  value: type,
  label: DOCUMENT_LABELS[type],
  icon: DOCUMENT_ICONS[type],
}));

const ISSUER_EXAMPLES = {
  licence: 'The licensing authority',
  insurance: 'The insurance company',
  vehicle_registration: 'The registration authority',
  background_check: 'Who ran the check',
};

const PERSONAL_TYPES = ['licence', 'background_check'];

const BLANK = {
  type: '',
  issuer: '',
  number: '',
  issueDate: '',
  expiryDate: '',
  vehicleId: '',
  photos: [],
};

export function DocumentForm({ draft, preset, notice, onDone }) {
  const today = useToday();
  const vehicles = useOwnVehicles();
  const form = useDraftForm(draft, {
    schema,
    context: { today },
    defaultValues: { ...BLANK, ...preset },
    write: useAddDocument(draft),
    onDone,
  });
  const [type, vehicleId] = useWatch({ control: form.control, name: ['type', 'vehicleId'] });
  const asksForVehicle = vehicles.length > 0 && (vehicleId || !PERSONAL_TYPES.includes(type));

  return (
    <Screen white footer={<UploadBar form={form} label="Send for review" />}>
      {notice && <Banner icon="autorenew" message={notice} />}
      {form.restored && (
        <Inline justify="space-between" wrap>
          <Text color="muted">We kept your draft.</Text>
          <Button small variant="grey" label="Start again" onPress={form.startAgain} />
        </Inline>
      )}
      <SelectField form={form} name="type" label="Type" options={TYPES} />
      {asksForVehicle ? (
        <SelectField
          form={form}
          name="vehicleId"
          label="Vehicle"
          options={[
            { value: '', label: 'Not for one vehicle' },
            ...vehicles.map((vehicle) => ({ value: vehicle.id, label: describeVehicle(vehicle) })),
          ]}
        />
      ) : null}
      <TextField
        form={form}
        name="issuer"
        label="Issuer"
        placeholder={ISSUER_EXAMPLES[type]}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('number')}
      />
      <TextField
        form={form}
        name="number"
        label="Number"
        hint="Only the last four characters are kept on record."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <DateField form={form} name="issueDate" label="Issue date" />
      <DateField
        form={form}
        name="expiryDate"
        label="Expiry date"
        startAt={shiftDate(today, { years: 1 })}
      />
      <PhotoField form={form} />
    </Screen>
  );
}
