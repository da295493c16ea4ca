import { formatDistanceStrict } from "date-fns/formatDistanceStrict";

import { useServerNow } from "@/hooks/useServerNow";

import { Text } from "../ui/Text";

const MIN_AGE_MS = 60_000;

/** Shows "Date · 2 days ago", where `label` is the first part and `time` gives the age. */
export function AgeLabel({ label, time }: { label?: string; time: string }) {
  const now = useServerNow();
  const age = formatDistanceStrict(Math.min(Date.parse(time), now - MIN_AGE_MS), now, {
    addSuffix: true,
    roundingMethod: "floor",
  });
  return (
    <Text variant="monoLabel" color="textMuted">
      {label ? `${label} · ${age}` : age}
    </Text>
  );
}
