import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState } from 'react';

import { useRuntime, useSession } from '../hooks/runtime';
import { createI18n } from '../locales/i18n';
import { createRuntime } from '../services/runtime';
import { FeedbackProvider } from './FeedbackProvider';
import { LanguageProvider } from './LanguageProvider';
import { RuntimeContext } from './RuntimeContext';
import { SheetHost } from './SheetHost';
import { ThemeProvider } from './ThemeProvider';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

/** Keeps the splash screen until the fonts and the stored session have loaded. */
function StartupGate({ children }) {
  const { splash } = useRuntime().adapters;
  const isSessionLoaded = useSession((session) => session.phase !== 'loading');
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  // A font that fails to load must not stop anyone from clocking in.
  const isReady = isSessionLoaded && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) splash.hide();
  }, [isReady, splash]);

  return isReady ? children : null;
}

/**
 * The app, built on the given `adapters`.
 *
 * @param {object} props
 * @param {object} props.routes The `require.context` of the app directory.
 * @param {string} [props.location] The initial path, in place of the launch URL.
 * @param {(runtime: object) => void} [props.onRuntime] Receives the runtime on mount.
 */
export function Root({ adapters, routes, location, onRuntime, children }) {
  const [i18n] = useState(() => createI18n());
  const [runtime] = useState(() =>
    createRuntime(adapters, { getText: (key, options) => i18n.t(key, options) }),
  );

  useEffect(() => {
    runtime.start();
    return runtime.stop;
  }, [runtime]);

  // The manifest must allow rotation for Display mode, and `initialOrientation` applies to iOS only.
  useEffect(() => {
    adapters.orientation.lockPortrait();
  }, [adapters]);

  useEffect(() => {
    onRuntime?.(runtime);
  }, [onRuntime, runtime]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <LanguageProvider i18n={i18n}>
          <StartupGate>
            <ThemeProvider>
              <FeedbackProvider>
                <SheetHost>
                  <ExpoRoot context={routes} location={location} />
                  {children}
                </SheetHost>
              </FeedbackProvider>
            </ThemeProvider>
          </StartupGate>
        </LanguageProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
