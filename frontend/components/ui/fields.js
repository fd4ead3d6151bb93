import { COUNTRY_CODES, COUNTRY_NAMES } from '@ride/common/countries.js';
import { MIN_REASON_LENGTH } from '@ride/common/limits.js';
import { useState } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { size } from '../../theme';
import { dialCodeOf } from '../../utils/dialCodes';
import { Banner } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import { Input } from './Input';
import { onEnter } from './keys';
import { OptionSheet, Select } from './Select';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ALSO_KNOWN_AS = {
  GB: 'UK Britain England Scotland Wales Northern Ireland',
  US: 'USA America',
};

const COUNTRIES = COUNTRY_CODES.map((code) => ({
  value: code,
  label: COUNTRY_NAMES[code],
  keywords: ALSO_KNOWN_AS[code],
}));

/** Connects any control to a form: `children(field, errorMessage)`. */
export function Bound({ form, name, children }) {
  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => children(field, fieldState.error?.message)}
    />
  );
}

export const TextField = ({ form, name, onChanged, ...props }) => (
  <Bound form={form} name={name}>
    {({ ref, value, onChange, onBlur }, error) => (
      <Input
        ref={ref}
        value={String(value ?? '')}
        onChangeText={(text) => {
          onChange(text);
          onChanged?.(text);
        }}
        onBlur={onBlur}
        error={error}
        {...onEnter(form.submit)}
        {...props}
      />
    )}
  </Bound>
);

export const PickerField = ({ picker: Picker, form, name, ...props }) => (
  <Bound form={form} name={name}>
    {({ value, onChange }, error) => (
      <Picker value={value} onChange={onChange} error={error} {...props} />
    )}
  </Bound>
);

export const SelectField = (props) => <PickerField picker={Select} {...props} />;

export const CountryField = (props) => (
  <SelectField name="countryCode" label="Country" options={COUNTRIES} {...props} />
);

/** Binds `contact`, and `countryCode` for a number that is typed without its country. */
export function PhoneField({ form, ...props }) {
  const [choosing, setChoosing] = useState(false);
  const country = useWatch({ control: form.control, name: 'countryCode' });
  return (
    <>
      <TextField
        form={form}
        name="contact"
        label="Phone number"
        inputMode="tel"
        prefix={
          <Touchable
            label={`Country code: ${COUNTRY_NAMES[country]} ${dialCodeOf(country)}`}
            onPress={() => setChoosing(true)}
            style={styles.dialCode}
          >
            <Text variant="row">{`${country} ${dialCodeOf(country)}`}</Text>
            <Icon name="chevron-down" color="muted" />
          </Touchable>
        }
        {...props}
      />
      <OptionSheet
        title="Country code"
        options={COUNTRIES.map((option) => ({ ...option, hint: dialCodeOf(option.value) }))}
        value={country}
        onChange={(code) => form.setValue('countryCode', code)}
        visible={choosing}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

export const ReasonField = (props) => (
  <TextField
    name="reason"
    label="Reason"
    multiline
    hint={`At least ${MIN_REASON_LENGTH} characters. They will read it, and it stays on record, so leave personal details out.`}
    {...props}
  />
);

/** A failure that belongs to no one field. */
export function FormError({ form }) {
  const { errors } = useFormState({ control: form.control });
  return errors.root ? <Banner tone="bad" message={errors.root.message} /> : null;
}

export const SubmitButton = ({ form, ...props }) => (
  <Button write={form.write} onPress={form.submit} {...props} />
);

/** The pinned end of a form. A failure shows here, where it cannot be scrolled out of sight. */
export const SubmitBar = (props) => (
  <>
    <FormError form={props.form} />
    <SubmitButton {...props} />
  </>
);

const styles = StyleSheet.create({
  dialCode: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center' },
});
