import { renderHook } from "@testing-library/react-native";

import { useIdempotencyKey } from "./useIdempotencyKey";

test("the same values get the same key after a render", () => {
  const { result, rerender } = renderHook(useIdempotencyKey);
  const firstKey = result.current({ contactName: "Sam" });

  rerender({});

  expect(result.current({ contactName: "Sam" })).toBe(firstKey);
});

test("edited values get a new key", () => {
  const { result } = renderHook(useIdempotencyKey);

  expect(result.current({ contactName: "Sam" })).not.toBe(result.current({ contactName: "Kim" }));
});
