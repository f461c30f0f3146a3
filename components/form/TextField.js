import { Input } from './Input';
import { useField } from './useField';

/** An Input bound to a form. The return key moves to `nextField`, or submits with `isLast`. */
export function TextField({
  form,
  name,
  limits,
  validate,
  nextField,
  isLast = false,
  formatValue = (value) => value ?? '',
  parseText = (text) => text,
  ...props
}) {
  const { ref, value, error, onChange, onBlur } = useField({ form, name, limits, validate });
  const nextFieldProps = nextField && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  };
  const lastFieldProps = isLast && { returnKeyType: 'go', onSubmitEditing: form.submit };
  return (
    <Input
      ref={ref}
      value={formatValue(value)}
      error={error}
      onChangeText={(text) => onChange(parseText(text))}
      onBlur={onBlur}
      {...nextFieldProps}
      {...lastFieldProps}
      {...props}
    />
  );
}
