import { isActive } from '@ride/common/accounts.js';
import { MIN_REASON_LENGTH } from '@ride/common/limits.js';
import { Controller, useFormState } from 'react-hook-form';
import { useUser } from '../../context/session';
import { COUNTRY_OPTIONS } from '../../utils/countryOptions';
import { Banner } from './Banner';
import { Button } from './Button';
import { Input } from './Input';
import { onEnter } from './keys';
import { Select } from './Select';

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

/** An Input for the field `name` of a `useApiForm`. `onChanged(text)` follows each edit. */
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

/** Connects a `picker` component that takes `value`, `onChange` and `error` to a form's field. */
export const PickerField = ({ picker: Picker, form, name, ...props }) => (
  <Bound form={form} name={name}>
    {({ value, onChange }, error) => (
      <Picker value={value} onChange={onChange} error={error} {...props} />
    )}
  </Bound>
);

const SelectField = (props) => <PickerField picker={Select} {...props} />;

export const CountryField = (props) => (
  <SelectField name="countryCode" label="Country" options={COUNTRY_OPTIONS} {...props} />
);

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
export function SubmitBar(props) {
  const user = useUser();
  const { disabled, pending } = props.form.write;
  const locked = disabled && !pending && user && !isActive(user);
  return (
    <>
      {locked && <Banner tone="neutral" message="Your account cannot make changes now." />}
      <FormError form={props.form} />
      <SubmitButton {...props} />
    </>
  );
}
