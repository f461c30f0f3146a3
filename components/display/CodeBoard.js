import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, QrCode } from '..';
import { SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { getCodesEndMs, getUtcOffsetMinutes } from '../../utils/displayCodes';
import { MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { formatOffsetTimestamp } from '../../utils/timestamp';
import { CountdownRing } from './CountdownRing';
import { DisplayText } from './DisplayText';
import { useDisplayLayout } from './useDisplayLayout';

// The board renders every second; the code changes only once per rotation period.
const MemoizedQrCode = memo(QrCode);

function SiteClock({ codes, now }) {
  const { formatDate, formatTime } = useFormat();
  const siteTime = formatOffsetTimestamp(now, getUtcOffsetMinutes(codes, now));
  const timeText = formatTime(siteTime);
  const hasDayPeriod = timeText.length > 'HH:mm'.length;
  return (
    <View>
      <DisplayText variant="lead" tone="secondary" size={18} numberOfLines={2} role="heading">
        {codes.siteName}
      </DisplayText>
      <DisplayText variant="figure" size={hasDayPeriod ? 52 : 72} isTabular numberOfLines={1}>
        {timeText}
      </DisplayText>
      <DisplayText variant="lead" tone="secondary" size={18}>
        {formatDate(siteTime, 'full')}
      </DisplayText>
    </View>
  );
}

function Instructions({ codes, code, now, isConnected }) {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormat();
  const { isLandscape, scale } = useDisplayLayout();
  const remainingSec = Math.ceil((code.expiresAtMs - now) / SECOND_MS);
  const remainingMinutes = Math.ceil((getCodesEndMs(codes) - now) / MINUTE_MS);
  const rowStyle = [styles.row, !isLandscape && styles.centredRow, { gap: SPACING.md * scale }];
  return (
    <View style={{ gap: (isLandscape ? SPACING.xxl : SPACING.md) * scale }}>
      <DisplayText variant="heading" size={isLandscape ? 23 : 19}>
        {t('display:prompt')}
      </DisplayText>
      <View style={rowStyle}>
        <CountdownRing
          fraction={remainingSec / codes.rotationSec}
          size={(isLandscape ? 50 : 36) * scale}
        />
        <DisplayText variant="lead" tone="secondary" size={17} isTabular>
          {t('display:countdown', { seconds: remainingSec })}
        </DisplayText>
      </View>
      {!isConnected && (
        <View accessible role="alert" style={rowStyle}>
          <Icon name="cloud-offline-outline" tone="warning" size={18 * scale} />
          <DisplayText tone="warning" size={15}>
            {t('display:offline', { duration: formatElapsedTime(remainingMinutes) })}
          </DisplayText>
        </View>
      )}
    </View>
  );
}

/** The current `code` with the site's clock and the countdown. */
export function CodeBoard({ codes, code, now, isConnected }) {
  const { t } = useTranslation();
  const { isLandscape, scale, qrSize } = useDisplayLayout();
  const clock = <SiteClock codes={codes} now={now} />;
  const instructions = (
    <Instructions codes={codes} code={code} now={now} isConnected={isConnected} />
  );
  const qrCode = (
    <MemoizedQrCode
      value={code.payload}
      size={qrSize}
      label={t('display:codeLabel')}
      testID="display-code"
    />
  );

  if (isLandscape) {
    return (
      <View style={[styles.board, styles.row, { gap: 40 * scale }]}>
        {qrCode}
        <View style={[styles.column, { width: 270 * scale, gap: SPACING.xxl * scale }]}>
          {clock}
          {instructions}
        </View>
      </View>
    );
  }
  return (
    <View style={[styles.board, { gap: SPACING.xl * scale }]}>
      <View style={styles.portraitClock}>{clock}</View>
      {qrCode}
      {instructions}
    </View>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center' },
  centredRow: { justifyContent: 'center' },
  column: { flexShrink: 1 },
  // Keeps a long site name clear of the unlock button.
  portraitClock: { paddingHorizontal: SPACING.xxxl },
});
