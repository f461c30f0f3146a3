import { createContext, useLayoutEffect, useMemo, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';

import { usePreferences, useRuntime } from '../hooks/runtime';
import { resolveLanguage } from '../locales/languages';
import { createFormatters } from '../utils/format';

export const FormatContext = createContext(null);

export function LanguageProvider({ i18n, children }) {
  const { adapters, clock } = useRuntime();
  const { appState, locale } = adapters;
  const preference = usePreferences((preferences) => preferences.language);

  // The phone's locale can change only while the app is inactive, so app state changes re-read it.
  const language = useSyncExternalStore(appState.subscribe, () =>
    resolveLanguage(preference, locale.getLanguageTags()),
  );
  const uses24HourClock = useSyncExternalStore(appState.subscribe, locale.uses24HourClock);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);

  const formatters = useMemo(
    () =>
      createFormatters({
        t: i18n.getFixedT(language),
        language,
        uses24HourClock,
        getNow: clock.now,
      }),
    [i18n, language, uses24HourClock, clock],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatContext value={formatters}>{children}</FormatContext>
    </I18nextProvider>
  );
}
