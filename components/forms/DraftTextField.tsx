import type { ComponentProps, ReactElement } from 'react';
import type { DraftForm } from '../../hooks/forms/useDraftForm';
import { useErrorMessages } from '../../hooks/useErrorMessages';
import FormField from '../FormField';
import { FieldAnchor } from './DraftFormLayout';

interface DraftTextFieldProps<Values, Field extends string> extends Omit<
  ComponentProps<typeof FormField>,
  'value'
> {
  form: DraftForm<Values, Field>;
  field: NoInfer<Field & keyof Values>;
}

/** A `FormField` bound to one text value of `form`. */
export default function DraftTextField<Values, Field extends string>({
  form,
  field,
  className,
  ...fieldProps
}: DraftTextFieldProps<Values, Field>): ReactElement {
  const { getFieldErrorMessage } = useErrorMessages();
  const value = String(form.values[field]);
  return (
    <FieldAnchor field={field} className={className}>
      <FormField
        value={value}
        errorMessage={getFieldErrorMessage(form.getFieldError(field))}
        onChangeText={text => form.changeValues({ [field]: text } as Partial<Values>)}
        onBlur={() => {
          // Skipping a field is not an error until the form is submitted.
          if (value !== '') {
            form.touchField(field);
          }
        }}
        {...fieldProps}
      />
    </FieldAnchor>
  );
}
