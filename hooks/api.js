import { useMutation, useQuery } from '@tanstack/react-query';

import { useConfirmation, useErrorSnackbar, useSnackbar } from './feedback';
import { useRuntime } from './runtime';

/** Queries the API `operation`. Other options pass through to `useQuery`. */
export function useApiQuery({ operation, params, query, body, ...options }) {
  const { api } = useRuntime();
  return useQuery({
    queryFn: ({ signal }) => api.call(operation, { params, query, body, signal }),
    ...options,
  });
}

/** Returns `sendRequest(body)` for the API `operation`, to be a form's `onSubmit`. */
export function useApiRequest(operation, params) {
  const { api } = useRuntime();
  return (body) => api.call(operation, { params, body });
}

/**
 * An API `operation` that cannot be undone. `confirmAndSend(options)` asks with `confirmation`, sends
 * it, and reports the result in a snackbar. `options` pass through to `mutate`.
 */
export function useDestructiveRequest({ operation, params, confirmation, successMessage }) {
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: useApiRequest(operation, params),
    onSuccess: () => successMessage && showSnackbar(successMessage),
    onError: useErrorSnackbar(),
  });

  async function confirmAndSend(options) {
    if (await requestConfirmation({ ...confirmation, isDestructive: true }))
      mutate(undefined, options);
  }

  return { confirmAndSend, isPending };
}
