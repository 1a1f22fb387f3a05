import { clsx } from 'clsx';
import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { TEXT_STYLES } from '../theme/typography';
import { usePalette } from '../theme/usePalette';

export interface ThemedTextInputProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
}

/** A borderless input that fills a row. The parent draws the border and the focus state. */
export default function ThemedTextInput({
  className,
  ...inputProps
}: ThemedTextInputProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.muted}
      cursorColor={palette.accent}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      className={clsx('min-w-0 flex-1 py-3 text-strong web:outline-none', className)}
      style={TEXT_STYLES.input}
      {...inputProps}
    />
  );
}
