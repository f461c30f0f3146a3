import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toggleItem } from '../utils/sets';
import { useConfirmation } from './feedback';
import { useUnsavedChangesGuard } from './form';
import { useRuntime } from './runtime';

/** Tracks who of `presences` has been checked. Checks are kept by person id across reloads. */
export function useRollCall(presences) {
  const { t } = useTranslation();
  const { haptics } = useRuntime().adapters;
  const requestConfirmation = useConfirmation();
  const [checkedIds, setCheckedIds] = useState(null);
  const isChecked = ({ person }) => checkedIds?.has(person.id) ?? false;
  const remainingCount = presences.filter((presence) => !isChecked(presence)).length;
  const isUnfinished = checkedIds?.size > 0 && remainingCount > 0;
  useUnsavedChangesGuard(isUnfinished);

  function togglePresence({ person }) {
    haptics.notifySelection();
    setCheckedIds((previousIds) => toggleItem(previousIds, person.id));
  }

  const confirmEnd = () =>
    requestConfirmation({
      title: t('overview:rollCall.endTitle'),
      message: t('overview:rollCall.endMessage', { count: remainingCount }),
      confirmLabel: t('overview:rollCall.endConfirm'),
      cancelLabel: t('overview:rollCall.endCancel'),
      isDestructive: true,
    });

  async function endRollCall() {
    if (!isUnfinished || (await confirmEnd())) setCheckedIds(null);
  }

  return {
    isActive: checkedIds !== null,
    remainingCount,
    isChecked,
    togglePresence,
    startRollCall: () => setCheckedIds(new Set()),
    endRollCall,
  };
}
