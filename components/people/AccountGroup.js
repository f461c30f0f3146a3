import { useTranslation } from 'react-i18next';

import { ActionRow, Button, ButtonRow, Card, FeatureRow, ListGroup } from '..';
import { useFormat } from '../../hooks/format';
import { IssueCodeRow } from './IssueCodeRow';

const CHANGE_ROWS = {
  promote: { icon: 'shield-checkmark-outline' },
  demote: { icon: 'shield-outline' },
  enable: { icon: 'checkmark-circle-outline' },
  disable: { icon: 'ban-outline', tone: 'error' },
  completeDeletion: { icon: 'trash-outline', tone: 'error' },
};

// `onChange` receives the `change` of an AccountChangeSheet.

export function AccountGroup({ person, onChange }) {
  const { t } = useTranslation();
  const isActive = person.status === 'active';
  const changes = isActive
    ? [person.role === 'admin' ? 'demote' : 'promote', 'disable']
    : ['enable', 'completeDeletion'];
  return (
    <ListGroup title={t('people:person.account')}>
      {isActive && <IssueCodeRow kind="reset" person={person} />}
      {changes.map((change) => (
        <ActionRow
          key={change}
          {...CHANGE_ROWS[change]}
          title={t(`people:change.action.${change}`)}
          onPress={() => onChange(change)}
        />
      ))}
    </ListGroup>
  );
}

export function DeletionRequestCard({ person, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const date = formatDate(Date.parse(person.deletionRequestedAt));
  return (
    <Card>
      <FeatureRow
        icon="trash-outline"
        tone="warning"
        title={t('people:deletion.title')}
        description={t('people:deletion.message', { date })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          size="small"
          title={t('people:deletion.decline')}
          onPress={() => onChange('declineDeletion')}
        />
        <Button
          variant="danger"
          size="small"
          title={t('people:deletion.complete')}
          onPress={() => onChange('completeDeletion')}
        />
      </ButtonRow>
    </Card>
  );
}
