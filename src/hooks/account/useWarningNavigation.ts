import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";

import { useProfile } from "../profile/useAccount";

/** Opens a moderator's warning once, from the tabs only, so that it never covers a call or a form. */
export function useWarningNavigation(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const reason = useProfile()?.warningReason ?? null;
  const shownReason = useRef<string | null>(null);

  useEffect(() => {
    if (!isFocused || reason === shownReason.current) return;
    shownReason.current = reason;
    if (reason) navigation.navigate("Warning", { reason });
  }, [isFocused, reason, navigation]);
}
