import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '..';
import { useFormat } from '../../hooks/format';

// Each `name` is a property of the API's Overview.
const QUEUES = [
  { name: 'approvalCount', icon: 'person-add-outline', tone: 'accent', href: '/admin/approvals' },
  { name: 'reviewCount', icon: 'flag-outline', href: '/admin/flagged?section=records' },
  { name: 'correctionCount', icon: 'create-outline', href: '/admin/flagged?section=corrections' },
  {
    name: 'deletionRequestCount',
    icon: 'trash-outline',
    href: '/admin/people?filter=deletion_requested',
  },
];

export function AttentionGroup({ overview }) {
  const { t } = useTranslation();
  const router = useRouter();
  const { formatNumber } = useFormat();
  const nonEmptyQueues = QUEUES.filter(({ name }) => overview[name] > 0);
  return (
    <ListGroup title={t('overview:attention.title')}>
      {nonEmptyQueues.map(({ name, icon, tone = 'warning', href }) => (
        <ListRow
          key={name}
          icon={icon}
          tone={tone}
          title={t(`overview:attention.queue.${name}`)}
          value={formatNumber(overview[name])}
          onPress={() => router.navigate(href)}
        />
      ))}
      {nonEmptyQueues.length === 0 && (
        <ListRow icon="checkmark-done" tone="success" title={t('overview:attention.none')} />
      )}
    </ListGroup>
  );
}
