import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  ButtonRow,
  EmptyState,
  ListSkeleton,
  PagedList,
  PillButton,
  Screen,
  Text,
} from '../../components';
import { ApprovalCard, SelectableApprovalCard } from '../../components/approvals/ApprovalCard';
import { SPACING } from '../../constants/layout';
import { useApprovals, useDecideApprovals } from '../../hooks/approvals';
import { hasWarning } from '../../utils/approvals';
import { toggleItem } from '../../utils/sets';

const getPersonId = (approval) => approval.person.id;

function SelectionToolbar({ approvals, isSelecting, onSelect }) {
  const { t } = useTranslation();
  const approvalsWithoutWarning = approvals.filter((approval) => !hasWarning(approval));
  const selectAllTitle =
    approvalsWithoutWarning.length < approvals.length
      ? t('approvals:selectWithoutWarnings')
      : t('approvals:selectAll');
  return (
    <View style={styles.toolbar}>
      <Text variant="label" tone="secondary">
        {t('approvals:waitingCount', { count: approvals.length })}
      </Text>
      {isSelecting ? (
        <PillButton
          title={selectAllTitle}
          onPress={() => onSelect(new Set(approvalsWithoutWarning.map(getPersonId)))}
        />
      ) : (
        <PillButton
          icon="checkmark-done"
          title={t('approvals:select')}
          onPress={() => onSelect(new Set())}
        />
      )}
    </View>
  );
}

function SelectionFooter({ people, onClose }) {
  const { t } = useTranslation();
  const decision = useDecideApprovals();
  return (
    <ButtonRow>
      <Button variant="secondary" title={t('common:action.cancel')} onPress={onClose} />
      <Button
        title={t('approvals:approveSelected', { selectedCount: people.length })}
        isDisabled={people.length === 0}
        isLoading={decision.isPending}
        onPress={() => decision.mutate({ people, decision: 'accept' }, { onSuccess: onClose })}
      />
    </ButtonRow>
  );
}

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  const query = useApprovals();
  const [selectedIds, setSelectedIds] = useState(null);
  const approvals = query.data?.pages.flatMap((page) => page.items) ?? [];
  const isSelecting = selectedIds !== null;

  function renderApproval(approval) {
    if (!isSelecting) return <ApprovalCard approval={approval} />;
    const id = getPersonId(approval);
    return (
      <SelectableApprovalCard
        approval={approval}
        isSelected={selectedIds.has(id)}
        onToggle={() => setSelectedIds(toggleItem(selectedIds, id))}
      />
    );
  }

  return (
    <Screen
      title={t('common:tab.approvals')}
      isScrollable={false}
      toolbar={
        approvals.length > 1 && (
          <SelectionToolbar
            approvals={approvals}
            isSelecting={isSelecting}
            onSelect={setSelectedIds}
          />
        )
      }
      footer={
        isSelecting && (
          <SelectionFooter
            people={approvals.map(({ person }) => person).filter(({ id }) => selectedIds.has(id))}
            onClose={() => setSelectedIds(null)}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={approvals}
        isGrouped={false}
        keyExtractor={getPersonId}
        renderItem={renderApproval}
        skeleton={<ListSkeleton cardCount={3} rowCount={0} />}
        empty={
          <EmptyState
            icon="person-add-outline"
            title={t('approvals:empty.title')}
            message={t('approvals:empty.message')}
            actionLabel={t('organisation:invite.title')}
            onAction={() => router.push('/admin/invite')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingLeft: SPACING.xs,
  },
});
