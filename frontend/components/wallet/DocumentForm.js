import { shiftDate } from '@ride/common/calendar.js';
import { DOCUMENT_TYPES } from '@ride/common/documents.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDraftForm } from '../../hooks/forms/drafts';
import { useToday } from '../../hooks/screen/time';
import { useAddDocument } from '../../hooks/wallet/documents';
import { sendAsNew } from '../../services/server/documents';
import {
  BLANK_DOCUMENT,
  NO_VEHICLE,
  asksForExpiry,
  asksForVehicle,
  documentFormSchema,
} from '../../utils/documentForm';
import { PhotoField, photosRule } from '../photos/PhotoField';
import { UploadBar } from '../photos/UploadBar';
import { Banner, Bound, Button, Inline, Screen, Select, Text, TextField } from '../ui';
import { DateField } from '../ui/DateField';
import { SwitchRow } from '../ui/SwitchRow';
import { EarlierVersionDialog } from './EarlierVersionDialog';
import { VehicleChoice } from './VehicleChoice';

const schema = documentFormSchema.shape({ photos: photosRule });

const TYPES = Object.entries(DOCUMENT_TYPES).map(([value, type]) => ({ value, ...type }));

const TypeField = ({ form }) => (
  <Bound form={form} name="type">
    {({ value, onChange }, error) => (
      <Select
        label="Type"
        options={TYPES}
        value={value}
        error={error}
        onChange={(type) => {
          // "Not for a vehicle" must not turn into "Any car I drive".
          if (type !== value && form.getValues('vehicleId') === NO_VEHICLE) {
            form.setValue('vehicleId', '');
          }
          form.clearErrors(['vehicleId', 'expiryDate']);
          onChange(type);
        }}
      />
    )}
  </Bound>
);

const NoExpirySwitch = ({ form }) => (
  <Bound form={form} name="noExpiry">
    {({ value, onChange }) => (
      <SwitchRow
        title="No expiry date"
        value={value}
        onChange={(noExpiry) => {
          form.clearErrors('expiryDate');
          onChange(noExpiry);
        }}
      />
    )}
  </Bound>
);

export function DocumentForm({ draft, preset, notice, onDone }) {
  const today = useToday();
  const [earlier, setEarlier] = useState();
  const form = useDraftForm(draft, {
    schema,
    context: { today },
    defaultValues: { ...BLANK_DOCUMENT, ...preset },
    write: useAddDocument(draft, { onError: (error) => setEarlier(error.earlier) }),
    onDone,
  });
  const [type, noExpiry] = useWatch({ control: form.control, name: ['type', 'noExpiry'] });

  async function sendAnyway(replaces) {
    setEarlier(undefined);
    await sendAsNew(draft, replaces);
    form.submit();
  }

  return (
    <Screen white footer={<UploadBar form={form} label="Send for review" />}>
      {notice && <Banner icon="autorenew" message={notice} />}
      {form.restored && (
        <Inline justify="space-between" wrap>
          <Text color="muted">We kept your draft.</Text>
          <Button small variant="grey" label="Start again" onPress={form.startAgain} />
        </Inline>
      )}
      <TypeField form={form} />
      {asksForVehicle(type) && <VehicleChoice form={form} type={type} />}
      <TextField
        form={form}
        name="issuer"
        label="Issuer"
        placeholder={DOCUMENT_TYPES[type]?.issuer}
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
      {DOCUMENT_TYPES[type]?.mayNotExpire && <NoExpirySwitch form={form} />}
      {asksForExpiry(type, noExpiry) && (
        <DateField
          form={form}
          name="expiryDate"
          label="Expiry date"
          startAt={shiftDate(today, { years: 1 })}
        />
      )}
      <PhotoField form={form} />
      {earlier && (
        <EarlierVersionDialog
          earlier={earlier}
          onSend={sendAnyway}
          onCancel={() => setEarlier(undefined)}
        />
      )}
    </Screen>
  );
}
