import { utf8ToBytes } from '@noble/hashes/utils.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FONT_FAMILY } from '../../constants/typography';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

export function EmailField({ limits, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      name="email"
      label={t('common:field.email')}
      limits={{ ...limits, format: 'email' }}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

// bcrypt's input limit, which non-ASCII text reaches before the schema's limit in characters.
const MAX_PASSWORD_BYTES = 72;

/** `isNew` makes password managers offer to generate and save a password. */
export function PasswordField({ isNew = false, ...props }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  function validateByteLength(password) {
    const isTooLong = isNew && utf8ToBytes(password).length > MAX_PASSWORD_BYTES;
    return isTooLong ? t('errors:field.passwordTooLong') : undefined;
  }

  return (
    <TextField
      name="password"
      label={t('common:field.password')}
      hint={
        isNew ? t('common:field.newPasswordHint', { count: props.limits.minLength }) : undefined
      }
      validate={validateByteLength}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          tone="secondary"
          label={isRevealed ? t('common:action.hidePassword') : t('common:action.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

/** An organisation, transfer or reset code. */
export function CodeField(props) {
  return (
    <TextField
      autoCapitalize="characters"
      autoCorrect={false}
      spellCheck={false}
      inputStyle={styles.code}
      {...props}
    />
  );
}

function parseWholeNumber(text) {
  return /^\d+$/.test(text.trim()) ? Number(text) : text || null;
}

/** A non-negative integer. The form value is a number, or null while the field is empty. */
export function NumberField({ validate, ...props }) {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="numeric"
      maxLength={9}
      formatValue={(value) => String(value ?? '')}
      parseText={parseWholeNumber}
      validate={(value, values) =>
        typeof value === 'string' ? t('errors:field.wholeNumber') : validate?.(value, values)
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT_FAMILY.semibold, fontSize: 18, letterSpacing: 3 },
});
