import { useRef } from "react";
import type { FieldValues, Path, UseFormReturn } from "react-hook-form";

import { ApiError, describeError } from "@/services/errors";

/**
 * Validates, then runs `submit`. A server error appears beside the field that it names, or else
 * in FormError. Give the mutation `meta.showsErrorInline`.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  submit: (values: Output) => Promise<unknown>,
): () => void {
  const isInFlight = useRef(false);
  const isFormField = (field: unknown): field is Path<Input> =>
    typeof field === "string" && field in form.getValues();

  const handleSubmit = form.handleSubmit(async (values) => {
    try {
      await submit(values);
    } catch (error) {
      const field = error instanceof ApiError ? error.details.field : null;
      form.setError(
        isFormField(field) ? field : "root",
        { message: describeError(error) },
        { shouldFocus: true },
      );
    }
  });
  // A busy button is disabled, but the keyboard's return key is not.
  return () => {
    if (isInFlight.current) return;
    isInFlight.current = true;
    void handleSubmit().finally(() => {
      isInFlight.current = false;
    });
  };
}
