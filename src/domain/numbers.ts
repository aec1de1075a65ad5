export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function sumBy<T>(items: readonly T[], getValue: (item: T) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** Parses "38,5" or "38.5". Returns `null` unless `text` is a non-negative decimal number. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

/** Returns the minutes of an hour field and a minute field, or `null`. An empty field is 0. */
export function parseDuration(hourText: string, minuteText: string): number | null {
  const hours = parseDecimal(hourText.trim() || '0');
  const minutes = parseDecimal(minuteText.trim() || '0');
  return hours === null || minutes === null ? null : Math.round(hours * 60 + minutes);
}
