import { useEffect, useRef, useState } from 'react';

import { useRuntime } from './runtime';

const MIME_TYPES = {
  csv: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};
const IDLE_STATE = { progress: null, failure: null };

/**
 * Downloads a report and opens the share sheet. `progress` is `{ receivedBytes, totalBytes }` during
 * the download. `failure` is `{ step: 'download' | 'share', apiError }`.
 */
export function useReportExport() {
  const { api, adapters, session } = useRuntime();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  // A native download reports no error code. An API call shows a lost connection or session.
  const findApiError = () =>
    session.refresh().then(
      () => null,
      (error) => error,
    );

  async function startExport(query) {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateState = (changes) => signal.aborted || setState({ ...IDLE_STATE, ...changes });
    updateState({ progress: { receivedBytes: 0, totalBytes: null } });

    let file;
    try {
      file = await adapters.files.download({
        ...api.describeRequest('exportReport', { query }),
        fileName: `shiftmark-${query.report}-${query.from}-${query.to}.${query.format}`,
        onProgress: (progress) => updateState({ progress }),
        signal,
      });
    } catch {
      if (signal.aborted) return;
      updateState({ failure: { step: 'download', apiError: await findApiError() } });
      return;
    }
    if (signal.aborted) return;

    // The abort discards progress events that the native module delivers after the result.
    controllerRef.current.abort();
    setState(IDLE_STATE);
    try {
      await adapters.files.share(file, { mimeType: MIME_TYPES[query.format] });
    } catch {
      setState({ ...IDLE_STATE, failure: { step: 'share' } });
    }
  }

  function cancelExport() {
    controllerRef.current.abort();
    setState(IDLE_STATE);
  }

  return { ...state, startExport, cancelExport };
}
