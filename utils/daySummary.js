/** Returns the API's DaySummary for a day of `buildRecordDays`. */
export function toDaySummary(day) {
  const shifts = day.shifts.map(({ entry, exit }) => ({
    entryAt: entry?.scannedAt,
    exitAt: exit?.scannedAt,
  }));
  return { ...day, shifts };
}
