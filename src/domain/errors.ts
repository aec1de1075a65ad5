/** The total of a day exceeds its length. */
export class DayOverflowError extends Error {
  constructor(readonly excessMinutes: number) {
    super(`The day's total exceeds its length by ${excessMinutes} minutes`);
    this.name = 'DayOverflowError';
  }
}
