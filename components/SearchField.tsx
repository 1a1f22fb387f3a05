import { clsx } from 'clsx';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SEARCH_QUERY_MAX_LENGTH } from '../shared/rules/limits';
import { ELEVATION } from '../theme/elevation';
import Icon from './Icon';
import IconButton from './IconButton';
import Spinner from './Spinner';
import ThemedTextInput, { type ThemedTextInputProps } from './ThemedTextInput';

interface SearchFieldProps extends ThemedTextInputProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also read by screen readers as the label. */
  placeholder: string;
  isLoading?: boolean;
}

export default function SearchField({
  isLoading = false,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center rounded-full border bg-surface pl-3.5',
        isFocused ? 'border-accent' : 'border-divider',
        className,
      )}
      style={ELEVATION.low}
    >
      {isLoading ? <Spinner /> : <Icon icon={Search} color="muted" />}
      <ThemedTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={SEARCH_QUERY_MAX_LENGTH}
        className="min-h-11 pl-2"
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
      {inputProps.value !== '' && (
        <IconButton
          icon={X}
          color="muted"
          label={t('catalog.search.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}
