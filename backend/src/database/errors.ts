const UNIQUE_VIOLATION = '23505';

export function isDuplicate(error: unknown): boolean {
  return (error as { code?: string }).code === UNIQUE_VIOLATION;
}
