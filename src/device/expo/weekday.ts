// Expo modules number weekdays from Sunday = 1; ISO weekdays start with Monday = 1.

export function toExpoWeekday(isoWeekday: number): number {
  return (isoWeekday % 7) + 1;
}

export function toIsoWeekday(expoWeekday: number): number {
  return ((expoWeekday + 5) % 7) + 1;
}
