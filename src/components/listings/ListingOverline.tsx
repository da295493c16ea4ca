import { useTranslation } from "react-i18next";

import type { PublicListing } from "@/services/generated/api";

import { AgeLabel } from "./AgeLabel";

interface ListingOverlineProps {
  listing: Pick<PublicListing, "kind" | "isGroup" | "publishedAt">;
}

export function ListingOverline({ listing }: ListingOverlineProps) {
  const { t } = useTranslation();
  const label = t(`listings.kinds.${listing.isGroup ? "group" : listing.kind}`);
  return <AgeLabel label={label} time={listing.publishedAt} />;
}
