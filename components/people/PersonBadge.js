import { useTranslation } from 'react-i18next';

import { Badge } from '..';

const BADGE_TONES = {
  deletionRequested: 'warning',
  pending: 'warning',
  disabled: 'error',
  rejected: 'error',
  deleted: 'neutral',
  admin: 'accent',
};

/** Returns the keys of `BADGE_TONES` that apply to an API `Person`, the most urgent first. */
export function listBadgeKinds({ status, role, deletionRequestedAt }) {
  if (status === 'deleted') return [status];
  const kinds = [deletionRequestedAt && 'deletionRequested', status, role];
  return kinds.filter((kind) => kind in BADGE_TONES);
}

export function PersonBadge({ kind }) {
  const { t } = useTranslation();
  return <Badge tone={BADGE_TONES[kind]} label={t(`people:badge.${kind}`)} />;
}
