import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, IconTile, Text } from '..';
import { RADIUS, SPACING } from '../../constants/layout';
import { useFormat } from '../../hooks/format';
import { useTheme } from '../../hooks/theme';
import { getAuditSubjectName } from '../../utils/auditChanges';
import { AUDIT_STYLES } from './auditStyles';
import { useAuditValues } from './useAuditValues';

/** A card for the API's AuditEntry. */
export function AuditCard({ entry, hasSubject, onPress }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatRecentDateTime, joinDetails } = useFormat();
  const listValueLines = useAuditValues();
  const valueLines = listValueLines(entry);
  const subjectName = hasSubject ? getAuditSubjectName(entry) : undefined;

  function getActorText() {
    if (entry.actorName === undefined) return t('audit:operator');
    // The name of a purged account is empty.
    return entry.actorName ? t('audit:actor', { name: entry.actorName }) : t('audit:formerActor');
  }

  return (
    <Card accessible onPress={onPress} style={styles.card}>
      <View style={styles.header}>
        <IconTile {...AUDIT_STYLES[entry.action]} />
        <View style={styles.titles}>
          <Text variant="strong">{t(`audit:action.${entry.action}`)}</Text>
          {subjectName ? <Text variant="paragraph">{subjectName}</Text> : null}
          <Text variant="detail" tone="secondary">
            {joinDetails(getActorText(), formatRecentDateTime(Date.parse(entry.createdAt)))}
          </Text>
        </View>
        {onPress && <Icon name="chevron-forward" size={18} tone="secondary" />}
      </View>
      {valueLines.length > 0 && (
        <View style={[styles.values, { backgroundColor: colors.inset }]}>
          {valueLines.map(({ label, text }) => (
            <View key={label} style={styles.valueLine}>
              <Text variant="detail" tone="secondary">
                {label}
              </Text>
              <Text variant="label" isTabular>
                {text}
              </Text>
            </View>
          ))}
        </View>
      )}
      {entry.note ? <Text variant="paragraph">{t('audit:note', { note: entry.note })}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1, gap: 2 },
  values: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.input },
  valueLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
