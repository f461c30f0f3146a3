import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, DetailRow, FeatureRow, ListGroup } from '..';
import { SPACING } from '../../constants/layout';

const BENEFIT_ICONS = {
  matching: 'checkmark-circle-outline',
  missing: 'people-outline',
  preview: 'eye-outline',
};
const COLUMNS = ['fullName', 'email', 'employeeNo'];

export function RosterIntro() {
  const { t } = useTranslation();
  return (
    <>
      <Card style={styles.card}>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <FeatureRow
            key={benefit}
            icon={icon}
            title={t(`roster:intro.benefit.${benefit}`)}
            description={t(`roster:intro.benefitHint.${benefit}`)}
          />
        ))}
      </Card>
      <ListGroup title={t('roster:intro.columns')} footnote={t('roster:intro.limits')}>
        {COLUMNS.map((column) => (
          <DetailRow
            key={column}
            label={t(`roster:column.${column}`)}
            value={t(`roster:intro.example.${column}`)}
          />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.lg } });
