import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Badge, Banner, Button, ButtonRow, Card, CheckMark, Text } from '..';
import { SPACING } from '../../constants/layout';
import { useDecideApprovals } from '../../hooks/approvals';
import { useConfirmation, useSelectionFeedback } from '../../hooks/feedback';
import { useFormat } from '../../hooks/format';

const ROSTER_BADGES = {
  full: { tone: 'success', icon: 'checkmark-circle' },
  partial: { tone: 'warning', icon: 'alert-circle' },
  none: { tone: 'warning', icon: 'help-circle' },
};

function Registration({ approval, checkMark }) {
  const { t } = useTranslation();
  const { formatRelativeTime, joinDetails } = useFormat();
  const { person, rosterMatch, sharesPhoneWith, sharesEmployeeNoWith } = approval;
  const rosterBadge = ROSTER_BADGES[rosterMatch];
  return (
    <>
      <View style={styles.person}>
        <View style={styles.leading}>{checkMark ?? <Avatar name={person.fullName} />}</View>
        <View style={styles.texts}>
          <Text variant="strong">{person.fullName}</Text>
          <Text variant="detail" tone="secondary">
            {person.email}
          </Text>
          <Text variant="detail" tone="secondary">
            {joinDetails(
              t('people:employeeNo', { employeeNo: person.employeeNo }),
              formatRelativeTime(Date.parse(person.createdAt)),
            )}
          </Text>
        </View>
      </View>
      {rosterBadge && <Badge {...rosterBadge} label={t(`approvals:rosterMatch.${rosterMatch}`)} />}
      {sharesPhoneWith && (
        <Banner
          tone="warning"
          icon="phone-portrait-outline"
          title={t('approvals:sharedPhone.title', { name: sharesPhoneWith })}
          message={t('approvals:sharedPhone.message')}
        />
      )}
      {sharesEmployeeNoWith && (
        <Banner
          tone="warning"
          icon="id-card-outline"
          title={t('approvals:sharedNumber.title', { name: sharesEmployeeNoWith })}
          message={t('approvals:sharedNumber.message')}
        />
      )}
    </>
  );
}

export function ApprovalCard({ approval }) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { mutate, isPending, variables } = useDecideApprovals();
  const { person } = approval;
  const pendingDecision = isPending ? variables.decision : null;

  async function rejectRegistration() {
    const isConfirmed = await requestConfirmation({
      title: t('approvals:rejection.title', { name: person.fullName }),
      message: t('approvals:rejection.message'),
      confirmLabel: t('approvals:rejection.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutate({ people: [person], decision: 'reject' });
  }

  return (
    <Card style={styles.card}>
      <Registration approval={approval} />
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          title={t('approvals:reject')}
          accessibilityLabel={t('approvals:rejectLabel', { name: person.fullName })}
          isLoading={pendingDecision === 'reject'}
          isDisabled={pendingDecision === 'accept'}
          onPress={rejectRegistration}
        />
        <Button
          size="small"
          title={t('approvals:approve')}
          accessibilityLabel={t('approvals:approveLabel', { name: person.fullName })}
          isLoading={pendingDecision === 'accept'}
          isDisabled={pendingDecision === 'reject'}
          onPress={() => mutate({ people: [person], decision: 'accept' })}
        />
      </ButtonRow>
    </Card>
  );
}

export function SelectableApprovalCard({ approval, isSelected, onToggle }) {
  const toggleSelection = useSelectionFeedback(onToggle);
  return (
    <Card role="checkbox" aria-checked={isSelected} onPress={toggleSelection} style={styles.card}>
      <Registration approval={approval} checkMark={<CheckMark isChecked={isSelected} />} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  person: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  leading: { minWidth: 40, alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
});
