import { useEffect, useState } from "react";

import type { ColorName } from "@/theme/themes";
import { formatDuration } from "@/utils/dates";

import { Text, type TextVariant } from "../ui/Text";

interface CallTimerProps {
  acceptedAt: number;
  variant: TextVariant;
  color: ColorName;
}

export function CallTimer({ acceptedAt, variant, color }: CallTimerProps) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <Text role="timer" variant={variant} color={color}>
      {formatDuration(now - acceptedAt)}
    </Text>
  );
}
