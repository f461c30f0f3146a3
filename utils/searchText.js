/**
 * Removes case, diacritics and the punctuation of IANA names, so that `sao paulo` finds `Sao_Paulo`
 * and `isik` finds `IŞIK` and `Işık`.
 */
export function foldSearchText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ı/g, 'i')
    .replace(/[_/-]/g, ' ')
    .toLowerCase();
}
