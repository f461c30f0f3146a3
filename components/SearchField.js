import { useTranslation } from 'react-i18next';

import { Input } from './form/Input';
import { IconButton } from './IconButton';

// The `maxLength` of the API's `search` parameter.
const MAXIMUM_SEARCH_LENGTH = 100;

export function SearchField({ value, onChangeText, placeholder, ...props }) {
  const { t } = useTranslation();
  return (
    <Input
      icon="search"
      role="searchbox"
      accessibilityLabel={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={MAXIMUM_SEARCH_LENGTH}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            tone="secondary"
            label={t('common:action.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
