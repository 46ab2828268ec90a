const UNIQUE_VIOLATION = '23505';
const DEADLOCK = '40P01';

export function isDuplicate(error: unknown): boolean {
  return (error as { code?: string }).code === UNIQUE_VIOLATION;
}

export function isDeadlock(error: unknown): boolean {
  return (error as { code?: string }).code === DEADLOCK;
}
