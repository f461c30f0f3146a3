import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ApiError } from '../services/apiError';
import { MINUTE_MS } from '../utils/duration';
import { useDestructiveRequest } from './api';
import { usePagedQuery } from './pagedQuery';
import { useRuntime } from './runtime';

const MAXIMUM_FILE_BYTES = 5 * 1024 * 1024;
// The default of 15 s is too short for a file of the maximum size on a mobile network.
const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

export function useUnregisteredPeople({ search }) {
  return usePagedQuery({
    queryKey: ['roster', search],
    operation: 'listRoster',
    query: { search },
    placeholderData: keepPreviousData,
  });
}

export function useDeleteRosterEntry({ id, fullName: name }) {
  const { t } = useTranslation();
  return useDestructiveRequest({
    operation: 'deleteRosterEntry',
    params: { id },
    confirmation: {
      title: t('people:unregistered.removeTitle', { name }),
      message: t('people:unregistered.removeMessage'),
      confirmLabel: t('people:unregistered.removeConfirm'),
    },
    successMessage: t('people:unregistered.removed', { name }),
  });
}

/** A mutation of a picked document. `operation` is `previewRoster` or `importRoster`. */
export function useRosterUpload(operation) {
  const { api } = useRuntime();
  return useMutation({
    mutationFn({ size, formValue }) {
      if (size > MAXIMUM_FILE_BYTES) {
        const message = `file size ${size} exceeds ${MAXIMUM_FILE_BYTES} bytes`;
        throw new ApiError({ code: 'payload_too_large', message });
      }
      const body = new FormData();
      body.append('file', formValue);
      return api.call(operation, { body, timeoutMs: UPLOAD_TIMEOUT_MS });
    },
  });
}
