import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import Svg from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { z } from "zod";

import { Porch } from "@/components/art/Porch";
import { Button } from "@/components/ui/Button";
import { Callout } from "@/components/ui/Callout";
import { FormError, FormTextField } from "@/components/ui/FormFields";
import { LightStatusBar } from "@/components/ui/LightStatusBar";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Column } from "@/components/ui/Stack";
import { Text } from "@/components/ui/Text";
import { useRequestCode } from "@/hooks/auth/useSignIn";
import { useFormSubmit } from "@/hooks/useFormSubmit";
import type { ScreenProps } from "@/navigation/params";
import { isTransientError } from "@/services/errors";
import { limits } from "@/services/generated/limits";
import { useSessionStore } from "@/stores/session.store";
import { radius, spacing } from "@/theme/tokens";
import { createTextSchema } from "@/utils/validation";

const formSchema = z.object({ identifier: createTextSchema(limits.CodeRequest.identifier) });
const FORM_HEIGHT = 350;
const MIN_ART_HEIGHT = 280;

export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const endReason = useSessionStore((state) => state.endReason);
  const requestCode = useRequestCode();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { identifier: "" } });
  const submit = useFormSubmit(form, async (values) => {
    navigation.navigate("Code", await requestCode.mutateAsync(values.identifier));
  });

  const cover = (
    <View aria-hidden>
      <Svg
        width="100%"
        height={Math.max(MIN_ART_HEIGHT, height - FORM_HEIGHT)}
        viewBox="0 0 390 460"
        preserveAspectRatio="xMidYMax slice"
      >
        <Porch isLit />
      </Svg>
      <View style={styles.roundedEdge} />
    </View>
  );

  return (
    <Column gap="none" isFlexible>
      <LightStatusBar />
      <ScrollBody cover={cover}>
        <Column gap="xs">
          <Text variant="hero" role="heading">
            {t("common.appName")}
          </Text>
          <Text variant="quote" color="textMuted">
            {t("auth.welcome.tagline")}
          </Text>
        </Column>
        {endReason && endReason !== "underage" && (
          <Callout tone="warning" message={t(`auth.welcome.ended.${endReason}`)} />
        )}
        <FormTextField
          control={form.control}
          name="identifier"
          label={t("auth.welcome.identifier")}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={submit}
        />
        <FormError control={form.control} />
        <Button
          label={t(isTransientError(requestCode.error) ? "common.retry" : "auth.welcome.submit")}
          isBusy={requestCode.isPending}
          onPress={submit}
        />
        <Text variant="caption" color="textMuted" align="center">
          {t("auth.welcome.footnote")}
        </Text>
      </ScrollBody>
    </Column>
  );
}

const styles = StyleSheet.create((theme) => ({
  roundedEdge: {
    height: radius.sheet,
    marginTop: -radius.sheet + 2,
    marginBottom: -spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: theme.colors.background,
  },
}));
