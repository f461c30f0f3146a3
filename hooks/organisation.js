import { useTranslation } from 'react-i18next';

import { useApiQuery, useApiRequest, useDestructiveRequest } from './api';

export function useOrganisation() {
  return useApiQuery({
    queryKey: ['organisation'],
    operation: 'getOrganisation',
  });
}

export function useReplaceOrganisationCode() {
  const { t } = useTranslation();
  return useDestructiveRequest({
    operation: 'replaceOrganisationCode',
    confirmation: {
      title: t('organisation:code.replaceTitle'),
      message: t('organisation:code.replaceMessage'),
      confirmLabel: t('organisation:code.replaceConfirm'),
    },
    successMessage: t('organisation:code.replaced'),
  });
}

export function useUpdateOrganisation() {
  return useApiRequest('updateOrganisation');
}
