import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The same input gets the same id, since a try that was called "not saved" may have reached the server all the same. */
export function useRecordId(): (input: object) => string {
  const [ids] = useState(() => new Map<string, string>());
  return (input) => {
    const key = JSON.stringify(input);
    const id = ids.get(key) ?? randomUUID();
    ids.set(key, id);
    return id;
  };
}
