import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, TextField } from '..';
import { useAnnouncement } from '../../hooks/announcement';
import { useCurrentPosition } from '../../hooks/currentPosition';
import { useFormat } from '../../hooks/format';
import { useRuntime } from '../../hooks/runtime';
import { SETTLED_ACCURACY_M } from '../../services/scan/positionTracker';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';

function LocationProblemBanner({ problem }) {
  const { t } = useTranslation();
  const { systemSettings } = useRuntime().adapters;
  const openSettings = {
    servicesOff: systemSettings.openLocationSettings,
    denied: systemSettings.openAppSettings,
    approximate: systemSettings.openAppSettings,
  }[problem];
  const message = t(`sites:locationProblem.${problem}`);
  useAnnouncement(message);
  return (
    <Banner
      tone="warning"
      message={message}
      actionLabel={openSettings && t('common:action.openSettings')}
      onPress={openSettings && (() => openSettings())}
    />
  );
}

function AccuracyBanner({ accuracyM }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const distance = formatDistance(accuracyM);
  const isPrecise = accuracyM <= SETTLED_ACCURACY_M;
  const message = isPrecise
    ? t('sites:form.preciseFix', { distance })
    : t('sites:form.impreciseFix', { distance });
  useAnnouncement(message);
  return <Banner tone={isPrecise ? 'success' : 'warning'} message={message} />;
}

/** The form's `coordinates` text, pasted or filled from the phone's position. */
export function CoordinatesField({ form }) {
  const { t } = useTranslation();
  const text = useWatch({ control: form.control, name: 'coordinates' });
  const { isLocating, fix, problem, locate } = useCurrentPosition((position) =>
    form.setValue('coordinates', formatCoordinates(position), {
      shouldDirty: true,
      shouldValidate: true,
    }),
  );

  function validateCoordinates(value) {
    const result = parseCoordinates(value);
    return result.problem && t(`sites:coordinatesProblem.${result.problem}`);
  }

  return (
    <>
      <TextField
        form={form}
        name="coordinates"
        label={t('sites:field.coordinates')}
        hint={t('sites:form.coordinatesHint')}
        limits={{ required: true }}
        validate={validateCoordinates}
        maxLength={100}
        autoCapitalize="none"
        autoCorrect={false}
        nextField="radiusM"
      />
      <Button
        variant="soft"
        size="small"
        icon="locate"
        title={t('sites:form.useMyLocation')}
        isLoading={isLocating}
        onPress={locate}
      />
      {problem && <LocationProblemBanner problem={problem} />}
      {fix && text === formatCoordinates(fix) && <AccuracyBanner accuracyM={fix.accuracyM} />}
    </>
  );
}
