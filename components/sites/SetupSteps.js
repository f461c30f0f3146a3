import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '..';
import { StartDisplaySheet } from './StartDisplaySheet';

/** The first day's checklist, from the API's `Overview`. It is hidden once a colleague is active. */
export function SetupSteps({ overview: { sites, activeCount, approvalCount } }) {
  const { t } = useTranslation();
  const router = useRouter();
  const [isStartingDisplay, setIsStartingDisplay] = useState(false);
  const hasSite = sites.length > 0;
  if (hasSite && activeCount > 1) return null;

  const steps = [
    {
      name: 'site',
      icon: 'business-outline',
      isDone: hasSite,
      onPress: () => router.push('/admin/site/new'),
    },
    {
      name: 'display',
      icon: 'qr-code-outline',
      isDone: sites.some((site) => site.displayCount > 0),
      onPress: hasSite ? () => setIsStartingDisplay(true) : undefined,
    },
    {
      name: 'invite',
      icon: 'person-add-outline',
      isDone: activeCount + approvalCount > 1,
      onPress: () => router.push('/admin/invite'),
    },
  ];
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <>
      <ListGroup
        title={t('sites:setup.title')}
        value={t('sites:setup.progress', { doneCount, stepCount: steps.length })}
      >
        {steps.map(({ name, icon, isDone, onPress }) => (
          <ListRow
            key={name}
            icon={isDone ? 'checkmark' : icon}
            tone={isDone ? 'success' : 'accent'}
            title={t(`sites:setup.step.${name}`)}
            subtitle={isDone ? t('sites:setup.done') : t(`sites:setup.hint.${name}`)}
            onPress={isDone ? undefined : onPress}
          />
        ))}
      </ListGroup>
      {isStartingDisplay && (
        <StartDisplaySheet site={sites[0]} onClose={() => setIsStartingDisplay(false)} />
      )}
    </>
  );
}
