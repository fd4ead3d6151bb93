import { DateInput } from './DateInput';
import { PickerField } from './fields';
import { onEnter } from './keys';

export const DateField = (props) => (
  <PickerField picker={DateInput} {...onEnter(props.form.submit)} {...props} />
);
