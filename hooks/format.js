import { use } from 'react';

import { FormatContext } from '../contexts/LanguageProvider';

/** Returns the formatters of utils/format.js for the current language and clock style. */
export function useFormat() {
  return use(FormatContext);
}
