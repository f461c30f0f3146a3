import { useTranslation } from 'react-i18next';

import { Input } from './form/Input';
import { IconButton } from './IconButton';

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
