// Fields bound to react-hook-form. `form` is the result of useForm, and rule messages are final text.
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatAmountInput, parseAmount } from '../../utils/amounts';
import { parsePhone } from '../../utils/phone';
import { ChoiceChips } from '../chips/ChoiceChips';
import { AmountField } from './AmountField';
import { PhoneField } from './PhoneField';
import { SelectField } from './SelectField';
import { Stepper } from './Stepper';
import { SwitchField } from './SwitchField';
import { TextField } from './TextField';

function ControlledValue({ component: Field, form, name, rules, ...fieldProps }) {
  const { field, fieldState } = useController({ control: form.control, name, rules });
  return (
    <Field value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...fieldProps} />
  );
}

function ControlledText({ component: Field, form, name, rules, nextField, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control: form.control, name, rules });
  const returnKeyProps = nextField && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  };

  return (
    <Field
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...returnKeyProps}
      {...fieldProps}
    />
  );
}

/** Adds a format check, which empty text passes, before the caller's own `validate` rules. */
function addFormatRule(rules, isValid, message) {
  const validators = typeof rules?.validate === 'function' ? { validate: rules.validate } : rules?.validate;
  return { ...rules, validate: { format: (text) => !text || isValid(text) || message, ...validators } };
}

export function FormTextField(props) {
  return <ControlledText component={TextField} {...props} />;
}

export function FormAmountField({ rules, ...props }) {
  const { t } = useTranslation();
  const precision = props.organisation.currency_precision;
  const message = t('amountField.invalid', {
    example: formatAmountInput(`1250.${'500'.slice(0, precision)}`),
  });
  const amountRules = addFormatRule(rules, (text) => parseAmount(text, precision) !== null, message);
  return <ControlledText component={AmountField} rules={amountRules} {...props} />;
}

/** `regionName` is the form value that holds the selected country. */
export function FormPhoneField({ regionName, rules, ...props }) {
  const { t } = useTranslation();
  const { form, name } = props;
  const { field: regionField } = useController({ control: form.control, name: regionName });
  const phoneRules = addFormatRule(
    rules,
    (text) => parsePhone(text, form.getValues(regionName)) !== null,
    t('phoneField.invalid'),
  );

  function changeRegion(region) {
    regionField.onChange(region);
    if (form.getFieldState(name).invalid) form.trigger(name);
  }

  return (
    <ControlledText
      component={PhoneField}
      rules={phoneRules}
      region={regionField.value}
      onChangeRegion={changeRegion}
      {...props}
    />
  );
}

export function FormSelectField(props) {
  return <ControlledValue component={SelectField} {...props} />;
}

export function FormChoiceChips(props) {
  return <ControlledValue component={ChoiceChips} {...props} />;
}

export function FormStepper(props) {
  return <ControlledValue component={Stepper} {...props} />;
}

export function FormSwitchField(props) {
  return <ControlledValue component={SwitchField} {...props} />;
}
