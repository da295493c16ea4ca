import { act, renderHook } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import { useFormSubmit } from "./useFormSubmit";

function renderSubmit(send: () => Promise<unknown>) {
  return renderHook(() => useFormSubmit(useForm(), send)).result;
}

test("a submission is ignored while another is in flight", async () => {
  const send = jest.fn(() => new Promise(() => {}));
  const submit = renderSubmit(send);

  await act(async () => submit.current());
  await act(async () => submit.current());

  expect(send).toHaveBeenCalledTimes(1);
});

test("a failed submission can be repeated", async () => {
  const send = jest.fn().mockRejectedValue(new Error("request failed"));
  const submit = renderSubmit(send);

  await act(async () => submit.current());
  await act(async () => submit.current());

  expect(send).toHaveBeenCalledTimes(2);
});
