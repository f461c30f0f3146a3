import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ButtonRow, Text } from '..';
import { RADIUS, SPACING } from '../../constants/layout';
import { useErrorSnackbar } from '../../hooks/feedback';
import { useRuntime } from '../../hooks/runtime';
import { useTheme } from '../../hooks/theme';

/** A code that someone reads out or types. Screen readers spell it. */
export function CodeText({ code }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.box, { backgroundColor: colors.inset }]}>
      <Text
        variant="title"
        align="center"
        selectable
        maxFontSizeMultiplier={1}
        accessibilityLabel={[...code].join(' ')}
        style={styles.code}
      >
        {code}
      </Text>
    </View>
  );
}

/** Copies `copyText` or shares `shareText`. The button confirms, as a sheet may cover a snackbar. */
export function ShareButtons({ copyLabel, copyText, shareText }) {
  const { t } = useTranslation();
  const { sharing } = useRuntime().adapters;
  const showError = useErrorSnackbar();
  const [copiedText, setCopiedText] = useState(null);
  const isCopied = copiedText === copyText;
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={isCopied ? 'checkmark' : undefined}
        title={isCopied ? t('organisation:share.copied') : copyLabel}
        onPress={() => sharing.copyText(copyText).then(() => setCopiedText(copyText), showError)}
      />
      <Button
        icon="share-outline"
        title={t('organisation:share.share')}
        onPress={() => sharing.shareText(shareText).catch(showError)}
      />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  box: { alignSelf: 'stretch', borderRadius: RADIUS.button, paddingVertical: SPACING.lg },
  code: { letterSpacing: 4 },
});
