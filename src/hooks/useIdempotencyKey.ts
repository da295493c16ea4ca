import { randomUUID } from "expo-crypto";
import { useState } from "react";

/**
 * Returns a function that gives one key per distinct `input`, for the life of a form. A retry after
 * a lost reply then makes one row. Edited values need a new key: for a known key the server returns
 * the earlier row and ignores the body.
 */
export function useIdempotencyKey(): (input: object) => string {
  const [keysByInput] = useState(() => new Map<string, string>());

  return (input) => {
    const serializedInput = JSON.stringify(input);
    const key = keysByInput.get(serializedInput) ?? randomUUID();
    keysByInput.set(serializedInput, key);
    return key;
  };
}
