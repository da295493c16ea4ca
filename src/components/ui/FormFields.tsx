/** The kit's inputs, bound to react-hook-form. */
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
  useFormState,
} from "react-hook-form";
import { useTranslation } from "react-i18next";

import { getAdapters } from "@/adapters/adapters";

import { Callout } from "./Callout";
import { Field } from "./Field";
import { Column, Row } from "./Stack";
import { TextField, type TextFieldProps } from "./TextField";

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & Omit<TextFieldProps, "value">) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

interface FormDateTimeFieldProps {
  mode: "date" | "time";
  label: string;
  hint?: string;
}

export function FormDateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  mode,
  label,
  hint,
}: Binding<Values, Output> & FormDateTimeFieldProps) {
  const adapters = getAdapters();
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <adapters.DateTimeInput mode={mode} label={label} value={value} onChange={onChange} />
    </Field>
  );
}

interface FormTimeRangeProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  start: { name: FieldPathByValue<Values, string>; label: string };
  end: { name: FieldPathByValue<Values, string>; label: string; hint?: string };
}

export function FormTimeRange<Values extends FieldValues, Output>({
  control,
  start,
  end,
}: FormTimeRangeProps<Values, Output>) {
  return (
    <Row gap="sm" align="flex-start">
      {[start, end].map((field) => (
        <Column key={field.name} isFlexible>
          <FormDateTimeField control={control} mode="time" {...field} />
        </Column>
      ))}
    </Row>
  );
}

interface FormErrorProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Also points to field errors, which may be scrolled out of sight. */
  isLongForm?: boolean;
}

/** Shows an error that belongs to no field. Put it beside the submit button. */
export function FormError<Values extends FieldValues, Output>({
  control,
  isLongForm,
}: FormErrorProps<Values, Output>) {
  const { t } = useTranslation();
  const { errors } = useFormState({ control });
  const hasHiddenErrors = isLongForm && Object.keys(errors).length > 0;
  const message =
    errors.root?.message ?? (hasHiddenErrors ? t("common.validation.seeAbove") : null);
  return message ? <Callout tone="danger" icon="alert-circle" message={message} /> : null;
}
