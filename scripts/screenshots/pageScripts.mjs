// These functions are serialised and run in the page, so they use nothing outside their own bodies.

/** Resolves once the fonts are loaded and the DOM has been unchanged for a moment, or at a timeout. */
export async function waitForStableDom() {
  const QUIET_PERIOD_MS = 200;
  const TIMEOUT_MS = 1500;
  await document.fonts.ready;
  await new Promise((resolve) => {
    let quietTimer = setTimeout(finish, QUIET_PERIOD_MS);
    const observer = new MutationObserver(() => {
      clearTimeout(quietTimer);
      quietTimer = setTimeout(finish, QUIET_PERIOD_MS);
    });
    function finish() {
      observer.disconnect();
      resolve();
    }
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    setTimeout(finish, TIMEOUT_MS);
  });
}

/**
 * Scales text as the phone's font setting does. react-native-web drops `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from the React element above each text node.
 */
export function scaleText(fontScale) {
  function findScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  const elements = document.querySelectorAll('[dir="auto"]:not([data-scaled])');
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = findScale(element);
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
