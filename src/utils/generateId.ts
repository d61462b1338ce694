import uuid from 'react-native-uuid';

/** Uses `Math.random`: suitable for row ids, never for secrets. */
export function generateId(): string {
  return uuid.v4();
}
