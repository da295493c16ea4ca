import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";

import { useCallerName } from "@/hooks/safety/useSimulatedCall";
import { useSimulatedCallStore } from "@/stores/simulatedCall.store";
import { createTextSchema } from "@/utils/validation";

import { Button } from "../ui/Button";
import { FormTextField } from "../ui/FormFields";
import { Sheet } from "../ui/Sheet";

const NAME_LIMITS = { minLength: 1, maxLength: 30 };
const callerFormSchema = z.object({ callerName: createTextSchema(NAME_LIMITS) });

interface CallerNameSheetProps {
  onRehearse: () => void;
  onClose: () => void;
}

export function CallerNameSheet({ onRehearse, onClose }: CallerNameSheetProps) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(callerFormSchema),
    defaultValues: { callerName: useCallerName() },
  });

  function saveName({ callerName }: z.output<typeof callerFormSchema>) {
    useSimulatedCallStore.setState({ callerName });
    onClose();
  }

  const submit = handleSubmit(saveName);
  const submitAndRehearse = handleSubmit((values) => {
    saveName(values);
    onRehearse();
  });

  return (
    <Sheet
      title={t("safety.simulatedCall.settingsTitle")}
      isDirty={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="callerName"
        label={t("safety.simulatedCall.callerName")}
        hint={t("safety.simulatedCall.settingsHint")}
        limit={NAME_LIMITS.maxLength}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t("common.done")} onPress={() => void submit()} />
      <Button
        label={t("safety.simulatedCall.rehearse")}
        tone="secondary"
        onPress={() => void submitAndRehearse()}
      />
    </Sheet>
  );
}
