import { useTranslation } from "react-i18next";

import type { Interest } from "@/services/generated/api";
import { toggleMembership } from "@/utils/arrays";

import { Chip } from "./Chip";

interface InterestChipsProps {
  options: readonly Interest[];
  value: Interest[];
  onChange: (interests: Interest[]) => void;
}

/** The chips alone: put them in a Row. */
export function InterestChips({ options, value, onChange }: InterestChipsProps) {
  const { t } = useTranslation();
  return options.map((interest) => (
    <Chip
      key={interest}
      label={t(`interests.${interest}`)}
      isSelected={value.includes(interest)}
      onPress={() => onChange(toggleMembership(value, interest))}
    />
  ));
}
