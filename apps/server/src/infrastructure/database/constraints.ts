import { DatabaseError } from 'pg';

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
  return error instanceof DatabaseError && error.constraint === constraintName;
}
