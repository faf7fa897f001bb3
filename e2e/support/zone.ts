/** A time zone in which it is now this hour. */
export function zoneWhereHourIs(hour: number) {
  const behindUtc = ((new Date().getUTCHours() - hour + 36) % 24) - 12;
  return `Etc/GMT${behindUtc < 0 ? '' : '+'}${behindUtc}`;
}
