import { invalid } from './refusal';

/** Full years on the given day, in UTC. Comparing text makes a 29 February birthday fall on 1 March. */
export function ageOn(birthDate: string, now: Date): number {
  const today = now.toISOString();
  const hadBirthday = today.slice(5, 10) >= birthDate.slice(5, 10);
  return Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4)) - (hadBirthday ? 0 : 1);
}

export function checkBirthDate(birthDate: string, now: Date): void {
  if (birthDate < '1900') throw invalid('birth_date', "The birth date can't be before 1900.");
  if (ageOn(birthDate, now) < 0) throw invalid('birth_date', "The birth date can't be in the future.");
}
