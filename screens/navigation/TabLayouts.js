import { useTranslation } from 'react-i18next';

import { ADMIN_TABS, EMPLOYEE_TABS } from '../../constants/tabs';
import { WorkspaceContext } from '../../contexts/ScreenContext';
import { useOverview } from '../../hooks/overview';
import { usePresenceSnapshotRefresh } from '../../hooks/presence';
import { useRuntime } from '../../hooks/runtime';

// A longer number covers the tab's icon.
const MAX_BADGE_COUNT = 99;

function formatBadge(count) {
  if (!count) return undefined;
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

function WorkspaceTabs({ workspace, tabs, badgeCounts = {} }) {
  const { t } = useTranslation();
  const { TabBar } = useRuntime().adapters;
  return (
    <WorkspaceContext value={workspace}>
      <TabBar
        tabs={tabs.map((tab) => ({
          ...tab,
          title: t(`common:tab.${tab.name}`),
          badge: formatBadge(badgeCounts[tab.name]),
        }))}
      />
    </WorkspaceContext>
  );
}

export function EmployeeTabsLayout() {
  return <WorkspaceTabs workspace="employee" tabs={EMPLOYEE_TABS} />;
}

export function AdminTabsLayout() {
  usePresenceSnapshotRefresh();
  const overview = useOverview().data;
  const badgeCounts = overview && {
    approvals: overview.approvalCount,
    people: overview.deletionRequestCount,
    flagged: overview.reviewCount + overview.correctionCount,
  };
  return <WorkspaceTabs workspace="admin" tabs={ADMIN_TABS} badgeCounts={badgeCounts} />;
}
