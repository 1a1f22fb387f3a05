import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { countCharacters, normalizeText } from '../shared/rules/text';
import FormGroup, { type FormGroupProps } from './FormGroup';
import ThemedText from './ThemedText';
import ThemedTextInput, { type ThemedTextInputProps } from './ThemedTextInput';

interface FormFieldProps
  extends ThemedTextInputProps, Pick<FormGroupProps, 'label' | 'hint' | 'errorMessage'> {
  value: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }): ReactElement {
  const count = countCharacters(normalizeText(text));
  return (
    <ThemedText variant="footnote" color={count > limit ? 'danger' : 'muted'}>
      {count}/{limit}
    </ThemedText>
  );
}

export default function FormField({
  label,
  hint,
  errorMessage,
  characterLimit,
  leading,
  trailing,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: FormFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const borderClassName = isFocused ? 'border-accent' : 'border-input-border';
  return (
    <FormGroup
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      className={className}
      labelTrailing={
        characterLimit !== undefined && (
          <CharacterCounter text={inputProps.value} limit={characterLimit} />
        )
      }
    >
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-field border bg-surface px-3.5',
          errorMessage ? 'border-danger' : borderClassName,
        )}
      >
        {leading}
        <ThemedTextInput
          aria-label={label}
          accessibilityHint={errorMessage ?? hint}
          className={inputProps.multiline ? 'min-h-24' : 'min-h-12'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </FormGroup>
  );
}
