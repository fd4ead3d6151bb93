import { COUNTRY_NAMES } from '@ride/common/countries.js';
import { getCountryCallingCode } from 'libphonenumber-js';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { size } from '../../theme';
import { COUNTRY_OPTIONS } from '../../utils/countryOptions';
import { Icon, Input, OptionSheet, Segments, Text, Touchable } from '../ui';

const WAYS = [
  { value: 'email', label: 'E-mail' },
  { value: 'phone', label: 'Phone' },
];

const dialCodeOf = (country) => `+${getCountryCallingCode(country)}`;

/** For a number that is typed without its country. */
function DialCode({ country, onChange }) {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Touchable
        label={`Country code: ${COUNTRY_NAMES[country]} ${dialCodeOf(country)}`}
        onPress={() => setChoosing(true)}
        style={styles.dialCode}
      >
        <Text variant="row">{`${country} ${dialCodeOf(country)}`}</Text>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      <OptionSheet
        title="Country code"
        options={COUNTRY_OPTIONS.map((option) => ({ ...option, hint: dialCodeOf(option.value) }))}
        value={country}
        onChange={onChange}
        visible={choosing}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}

/** A form's `contact` and `countryCode`. `ownContact` lets the device fill in the user's own. */
export function ContactField({ form, label, hint, ownContact }) {
  const { contact, countryCode } = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  const [way, setWay] = useState(contact && !contact.includes('@') ? 'phone' : 'email');
  const [otherText, setOtherText] = useState('');

  function change(name, value) {
    form.setValue(name, value);
    form.clearErrors();
  }

  function switchWay(next) {
    if (next === way) return;
    setWay(next);
    setOtherText(contact);
    change('contact', otherText);
  }

  const shared = {
    value: contact,
    onChangeText: (text) => change('contact', text),
    hint,
    error: errors.contact?.message,
    enterKeyHint: 'send',
    onSubmitEditing: form.submit,
    blurOnSubmit: false,
  };
  return (
    <>
      <Segments label={label} options={WAYS} value={way} onChange={switchWay} />
      {way === 'email' ? (
        <Input
          key={way}
          {...shared}
          label="E-mail address"
          inputMode="email"
          autoComplete={ownContact ? 'email' : 'off'}
          autoCapitalize="none"
          autoCorrect={false}
        />
      ) : (
        <Input
          key={way}
          {...shared}
          label="Phone number"
          inputMode="tel"
          autoComplete={ownContact ? 'tel' : 'off'}
          prefix={
            <DialCode country={countryCode} onChange={(code) => change('countryCode', code)} />
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dialCode: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center' },
});
