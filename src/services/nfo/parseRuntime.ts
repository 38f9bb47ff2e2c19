const MINUTES_PER_HOUR = 60;

const HOURS_AND_MINUTES = /^(0?\d(?:\.\d+)?) ?(?::|h[a-z]*)[ .,]*(\d\d?)?/i;
const MINUTES = /^\d{1,4}(?!\d)/;

/** Converts "117", "117 min", "1h 57m" or "1:57:00" to minutes. Writers use 0 for unknown. */
export function parseRuntime(text: string): number | undefined {
  const [, hours, minutes = 0] = HOURS_AND_MINUTES.exec(text) ?? [];
  const runtimeMin = hours
    ? Math.round(Number(hours) * MINUTES_PER_HOUR) + Number(minutes)
    : Number(MINUTES.exec(text)?.[0]);
  return runtimeMin || undefined;
}
