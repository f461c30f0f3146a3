import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The window sizes at which `scale` is 1.
const LANDSCAPE_BASE = { width: 800, height: 560 };
const PORTRAIT_BASE = { width: 390, height: 760 };
const MINIMUM_SCALE = 0.76;

/** Sizes the display from the window, so that it fills anything from a small phone to a tablet. */
export function useDisplayLayout() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const isLandscape = width > height;
  const base = isLandscape ? LANDSCAPE_BASE : PORTRAIT_BASE;
  const scale = Math.max(MINIMUM_SCALE, Math.min(width / base.width, height / base.height));
  const qrSize = Math.floor(
    isLandscape ? Math.min(width * 0.5, height * 0.84) : Math.min(width * 0.86, height * 0.45),
  );
  return { isLandscape, scale, qrSize };
}
