import { shiftDate } from '@ride/common/calendar.js';
import { identitySchema } from '@ride/common/schemas/identity.js';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { array } from 'yup';
import { useUser } from '../../context/session';
import { useDraftForm } from '../../hooks/forms/drafts';
import { useSubmitIdentity } from '../../hooks/wallet/identity';
import { usePhotoPicker } from '../../hooks/wallet/photos';
import { useToday } from '../../hooks/screen/time';
import { discardPhotos } from '../../services/photos/photoFiles';
import { PhotoSources } from '../photos/PhotoSources';
import { UploadBar } from '../photos/UploadBar';
import { Banner, Button, CountryField, Inline, Screen, TextField } from '../ui';
import { DateField } from '../ui/DateField';
import { CaptureGuide, StepTitle } from './CaptureGuide';
import { StepBars } from './StepBars';
import { IDENTITY_STEPS } from './steps';

const schema = identitySchema.shape({ idImage: array().length(1), selfie: array().length(1) });

const stepWithField = (problems = {}) =>
  IDENTITY_STEPS.findIndex(({ fields }) => fields.some((name) => name in problems));

/** A draft resumes where it stopped, unless the ID photo it had has since been lost. */
function stepToResume({ step = 0, values }) {
  return values?.idImage.length ? step : Math.min(step, 1);
}

/** Starts from the `earlier` submission's details: after a rejection they are usually right. */
export function IdentityForm({ draft, earlier, onDone }) {
  const user = useUser();
  const { legalName = '', dateOfBirth = '', countryCode = user.countryCode } = earlier ?? {};
  const today = useToday();
  const [step, setStep] = useState(() => stepToResume(draft.read()));
  const { fields, guide, ...heading } = IDENTITY_STEPS[step];
  const [photoField] = fields;

  const form = useDraftForm(draft, {
    schema,
    context: { today },
    // Steps are checked without a submit, after which errors would otherwise never clear.
    mode: 'onChange',
    defaultValues: { legalName, dateOfBirth, countryCode, idImage: [], selfie: [] },
    write: useSubmitIdentity({
      onError: (error) => stepWithField(error.fields) >= 0 && goTo(stepWithField(error.fields)),
    }),
    onDone,
  });
  const { errors } = useFormState({ control: form.control });
  const values = useWatch({ control: form.control });
  const photo = guide && values[photoField][0];

  function goTo(next) {
    setStep(next);
    draft.update({ step: next, values: form.getValues() });
  }

  function setPhotos(photos) {
    discardPhotos(form.getValues(photoField));
    form.setValue(photoField, photos);
    form.clearErrors();
  }

  const picker = usePhotoPicker((photos) => guide && setPhotos(photos.slice(0, 1)));
  const advance = async () => (await form.trigger(fields, { shouldFocus: true })) && goTo(step + 1);
  const firstStep = { ...form, submit: advance };

  function actions() {
    if (!guide) return <Button label="Continue" onPress={advance} />;
    if (!photo) return <PhotoSources picker={picker} limit={1} facing={guide.facing} />;
    const retake = (
      <Button
        grow
        variant="secondary"
        label="Retake"
        disabled={form.write.pending}
        onPress={() => setPhotos([])}
      />
    );
    return step === IDENTITY_STEPS.length - 1 ? (
      <UploadBar form={form} label="Submit" beside={retake} />
    ) : (
      <Inline>
        {retake}
        <Button grow label="Use photo" onPress={advance} />
      </Inline>
    );
  }

  return (
    <Screen key={step} white footer={actions()}>
      <StepBars step={step} count={IDENTITY_STEPS.length} onPrevious={() => goTo(step - 1)} />
      <StepTitle {...heading} />
      {guide ? (
        <>
          {errors[photoField] && <Banner tone="bad" message={errors[photoField].message} />}
          <CaptureGuide guide={guide} photo={photo} busy={picker.busy} />
        </>
      ) : (
        <>
          <TextField
            form={firstStep}
            name="legalName"
            label="Legal name"
            autoComplete="name"
            autoCapitalize="words"
            autoCorrect={false}
          />
          <DateField
            form={firstStep}
            name="dateOfBirth"
            label="Date of birth"
            startAt={shiftDate(today, { years: -30 })}
          />
          <CountryField form={form} />
        </>
      )}
    </Screen>
  );
}
