import { parseArgs } from 'node:util';

export const SIZES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
  landscape: { viewport: { width: 844, height: 390 }, insets: { left: 47, right: 47, bottom: 21 } },
  'tablet-landscape': { viewport: { width: 1180, height: 820 }, insets: { top: 24, bottom: 20 } },
};

function parseList(name, text, allowedValues) {
  const values = text.split(',');
  const unknownValue = values.find((value) => !allowedValues.includes(value));
  if (unknownValue === undefined) return values;
  throw new Error(`--${name} takes ${allowedValues.join(', ')}; received "${unknownValue}"`);
}

/** Positional arguments are prefixes of scenario file names or of scenario names. */
export function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sizes: { type: 'string', default: 'phone' },
      themes: { type: 'string', default: 'light,dark' },
      language: { type: 'string', default: 'en-GB' },
      'large-text': { type: 'boolean', default: false },
      sheet: { type: 'boolean', default: false },
      'skip-export': { type: 'boolean', default: false },
    },
  });
  return {
    prefixes: positionals,
    sizes: parseList('sizes', values.sizes, Object.keys(SIZES)),
    themes: parseList('themes', values.themes, ['light', 'dark']),
    language: values.language,
    hasLargeText: values['large-text'],
    writesSheets: values.sheet,
    skipsExport: values['skip-export'],
  };
}
