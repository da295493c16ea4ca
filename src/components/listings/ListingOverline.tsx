import { formatDistanceStrict } from "date-fns";
import { useTranslation } from "react-i18next";

import { useServerNow } from "@/hooks/useServerNow";
import type { PublicListing } from "@/services/generated/api";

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

interface ListingOverlineProps {
  listing: Pick<PublicListing, "kind" | "isGroup" | "publishedAt">;
}

export function ListingOverline({ listing }: ListingOverlineProps) {
  const { t } = useTranslation();
  const label = t(`listings.kinds.${listing.isGroup ? "group" : listing.kind}`);
  return <AgeLabel label={label} time={listing.publishedAt} />;
}
