import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListGroup, ListRow, Sheet } from '..';

/** The header button that leads to Invite, Roster import and Organisation settings. */
export function PeopleMenu() {
  const { t } = useTranslation();
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);

  function openRoute(path) {
    setIsOpen(false);
    router.push(path);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        variant="soft"
        label={t('people:menu.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={t('people:menu.title')}>
        <ListGroup>
          <ListRow
            icon="person-add-outline"
            title={t('organisation:invite.title')}
            subtitle={t('people:menu.inviteHint')}
            onPress={() => openRoute('/admin/invite')}
          />
          <ListRow
            icon="document-text-outline"
            title={t('roster:title')}
            subtitle={t('people:menu.rosterHint')}
            onPress={() => openRoute('/admin/roster')}
          />
          <ListRow
            icon="options-outline"
            title={t('organisation:settings.title')}
            subtitle={t('people:menu.organisationHint')}
            onPress={() => openRoute('/admin/organisation')}
          />
        </ListGroup>
      </Sheet>
    </>
  );
}
