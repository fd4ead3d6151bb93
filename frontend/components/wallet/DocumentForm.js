import { shiftDate } from '@ride/common/calendar.js';
import { dateLabelsOf, DOCUMENT_TYPES } from '@ride/common/documents.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDraftForm } from '../../hooks/forms/drafts';
import { useToday } from '../../hooks/screen/time';
import { useAddDocument } from '../../hooks/wallet/documents';
import { useSuggestions } from '../../hooks/wallet/suggestions';
import { sendAsNew } from '../../services/server/documents';
import {
  BLANK_DOCUMENT,
  NO_VEHICLE,
  asksForExpiry,
  asksForVehicle,
  documentFormSchema,
  isAsSuggested,
  isFleetChoice,
} from '../../utils/documentForm';
import { PhotoField, photosRule } from '../photos/PhotoField';
import { UploadBar } from '../photos/UploadBar';
import { Banner, Bound, Button, Inline, Screen, Select, Text, TextField } from '../ui';
import { DateField } from '../ui/DateField';
import { SwitchRow } from '../ui/SwitchRow';
import { EarlierVersionDialog } from './EarlierVersionDialog';
import { ReadingNotes } from './ReadingNotes';
import { VehicleChoice } from './VehicleChoice';

const schema = documentFormSchema.shape({ photos: photosRule });

const TYPES = Object.entries(DOCUMENT_TYPES).map(([value, type]) => ({ value, ...type }));

const POLICY_HINTS = {
  issueDate: 'The day that cover starts, which may be after the day it was issued.',
  expiryDate:
    'If it ends at noon or 12:01 a.m. on 1 July, enter 30 June. If it ends at 23:59 or midnight, enter that day.',
};

const WHAT_A_POLICY_NEEDS = {
  icon: 'shield-car',
  title: 'It must cover carrying passengers for payment',
  message:
    'Look for “hire and reward”, “private hire” or “rideshare”, and photograph that page. Social, commuting or delivery use is not enough.',
};

const TypeField = ({ form }) => (
  <Bound form={form} name="type">
    {({ value, onChange }, error) => (
      <Select
        label="Type"
        options={TYPES}
        value={value}
        error={error}
        onChange={(type) => {
          // "Not for a vehicle" must not turn into "Any car I drive", and only a policy has a fleet.
          const cars = form.getValues('vehicleId');
          if (type !== value && (cars === NO_VEHICLE || isFleetChoice(cars))) {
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

export function DocumentForm({ draft, wallet, renewed, preset, notice, sendsAtOnce, onDone }) {
  const today = useToday();
  const [earlier, setEarlier] = useState();
  const form = useDraftForm(draft, {
    schema,
    context: { today },
    defaultValues: { ...BLANK_DOCUMENT, ...preset },
    write: useAddDocument(draft, { onError: (error) => setEarlier(error.earlier) }),
    onDone,
  });
  const values = useWatch({ control: form.control });
  const { type, noExpiry } = values;
  const reading = useSuggestions({ form, draft, wallet, renewed });
  const start = useEffectEvent(() => sendsAtOnce && form.submit());
  useEffect(() => void start(), []);

  const isPolicy = type === 'insurance';
  const hintFor = (field, usual) =>
    [isAsSuggested(values, field) && 'Read from the photo. Check it.', usual]
      .filter(Boolean)
      .join('\n');
  const dateProps = (name) => ({
    name,
    label: dateLabelsOf(type)[name],
    hint: hintFor(name, isPolicy && POLICY_HINTS[name]),
  });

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
      {isPolicy && <Banner {...WHAT_A_POLICY_NEEDS} />}
      <PhotoField form={form} />
      <ReadingNotes reading={reading} />
      {asksForVehicle(type) && (
        <VehicleChoice
          form={form}
          type={type}
          wallet={wallet}
          plateRead={reading.data?.plate}
          hint={hintFor('vehicleId')}
        />
      )}
      <TextField
        form={form}
        name="issuer"
        label="Issuer"
        placeholder={DOCUMENT_TYPES[type]?.issuer}
        hint={
          isAsSuggested(values, 'issuer') ? 'Our guess. Change it if yours is another.' : undefined
        }
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('number')}
      />
      <TextField
        form={form}
        name="number"
        label="Number"
        hint={hintFor('number', 'Only the last four characters are kept on record.')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <DateField form={form} {...dateProps('issueDate')} />
      {DOCUMENT_TYPES[type]?.mayNotExpire && <NoExpirySwitch form={form} />}
      {asksForExpiry(type, noExpiry) && (
        <DateField
          form={form}
          {...dateProps('expiryDate')}
          startAt={shiftDate(today, { years: 1 })}
        />
      )}
      {earlier && (
        <EarlierVersionDialog
          earlier={earlier}
          type={type}
          onSend={sendAnyway}
          onCancel={() => setEarlier(undefined)}
        />
      )}
    </Screen>
  );
}
