function findNumberViolation(value, { minimum = -Infinity, maximum = Infinity }) {
  if (value < minimum) return { rule: 'minimum', count: minimum };
  if (value > maximum) return { rule: 'maximum', count: maximum };
  return null;
}

function findTextViolation(text, { minLength = 0, maxLength = Infinity, format, pattern }) {
  // JSON Schema measures length in code points, not UTF-16 units.
  const length = [...text].length;
  if (length < minLength) return { rule: 'minLength', count: minLength };
  if (length > maxLength) return { rule: 'maxLength', count: maxLength };
  if (pattern && !new RegExp(pattern).test(text)) {
    return { rule: format === 'email' ? 'email' : 'pattern' };
  }
  return null;
}

/**
 * Checks `value` against `limits`, an entry of the generated FIELD_LIMITS.
 *
 * @returns {{ rule: string, count?: number } | null} The first violated rule, and its bound.
 */
export function findViolation(value, limits) {
  if (typeof value === 'number') return findNumberViolation(value, limits);
  if ((value ?? '').trim() === '') return limits.required ? { rule: 'required' } : null;
  return findTextViolation(value, limits);
}
