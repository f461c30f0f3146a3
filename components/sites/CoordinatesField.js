import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner, Button, TextField } from '..';
import { useCurrentPosition } from '../../hooks/currentPosition';
import { useFormat } from '../../hooks/format';
import { useRuntime } from '../../hooks/runtime';
import { formatCoordinates, parseCoordinates } from '../../utils/coordinates';

const PRECISE_ACCURACY_M = 50;

function LocationProblemBanner({ problem }) {
  const { t } = useTranslation();
  const { systemSettings } = useRuntime().adapters;
  const openSettings = {
    servicesOff: systemSettings.openLocationSettings,
    denied: systemSettings.openAppSettings,
    approximate: systemSettings.openAppSettings,
  }[problem];
  return (
    <Banner
      tone="warning"
      message={t(`sites:locationProblem.${problem}`)}
      actionLabel={openSettings && t('common:action.openSettings')}
      onPress={openSettings && (() => openSettings())}
    />
  );
}

function AccuracyBanner({ accuracyM }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const distance = formatDistance(accuracyM);
  return accuracyM <= PRECISE_ACCURACY_M ? (
    <Banner tone="success" message={t('sites:form.preciseFix', { distance })} />
  ) : (
    <Banner tone="warning" message={t('sites:form.impreciseFix', { distance })} />
  );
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
