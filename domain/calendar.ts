export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;
/** Thailand is seven hours ahead of UTC all year. Sites, plans and appointments all run on its clock. */
export const BANGKOK_OFFSET_MS = 7 * HOUR_MS;

/** The date in Bangkok at an instant, as YYYY-MM-DD. */
export function bangkokDay(instant: string | Date): string {
  return new Date(new Date(instant).getTime() + BANGKOK_OFFSET_MS).toISOString().slice(0, 10);
}

export function daysBetween(fromDay: string, toDay: string): number {
  return (Date.parse(toDay) - Date.parse(fromDay)) / DAY_MS;
}
