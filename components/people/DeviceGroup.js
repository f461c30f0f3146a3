import { useTranslation } from 'react-i18next';

import { Badge, ListGroup, ListRow } from '..';
import { useFormat } from '../../hooks/format';
import { IssueCodeRow } from './IssueCodeRow';

function DeviceRow({ device: { platform, status, registeredAt, revokedAt } }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isActive = status === 'active';
  const date = formatDate(Date.parse(revokedAt ?? registeredAt));
  return (
    <ListRow
      icon="phone-portrait-outline"
      tone={isActive ? 'accent' : 'neutral'}
      title={t(`people:device.platform.${platform}`)}
      subtitle={t(`people:device.since.${status}`, { date })}
      badge={isActive && <Badge tone="success" label={t('people:device.current')} />}
    />
  );
}

export function DeviceGroup({ person, devices }) {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('people:device.title')}>
      {devices.map((device) => (
        <DeviceRow key={device.id} device={device} />
      ))}
      {devices.length === 0 && (
        <ListRow
          icon="phone-portrait-outline"
          tone="neutral"
          title={t('people:device.none')}
          subtitle={t('people:device.noneHint')}
        />
      )}
      {person.status === 'active' && <IssueCodeRow kind="transfer" person={person} />}
    </ListGroup>
  );
}
