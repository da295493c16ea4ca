import { randomUUID } from "expo-crypto";
import { useState } from "react";

/** One key for the life of a form, so that submitting again after a lost reply makes one row. */
export function useIdempotencyKey(): string {
  const [key] = useState(randomUUID);
  return key;
}
