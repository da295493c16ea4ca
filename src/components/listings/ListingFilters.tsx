import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useProfile } from "@/hooks/profile/useAccount";
import { type Interest, interestValues } from "@/services/generated/api";
import { spacing } from "@/theme/tokens";

import { RadiusControl } from "../area/RadiusControl";
import { Button } from "../ui/Button";
import { Chip } from "../ui/Chip";
import { IconButton } from "../ui/IconButton";
import { InterestChips } from "../ui/InterestChips";
import { Section } from "../ui/Section";
import { Sheet } from "../ui/Sheet";
import { Row } from "../ui/Stack";

interface ListingFiltersProps {
  interests: Interest[];
  onChange: (interests: Interest[]) => void;
}

/** The member's own interests in a row, and a sheet with the distance and every interest. */
export function ListingFilters({ interests, onChange }: ListingFiltersProps) {
  const { t } = useTranslation();
  const ownInterests = useProfile()?.interests ?? [];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addedInterests = interests.filter((interest) => !ownInterests.includes(interest));
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row gap="sm" style={styles.row}>
          <IconButton
            icon="sliders"
            label={t("listings.filters.open")}
            onPress={() => setIsSheetOpen(true)}
          />
          <Chip
            label={t("listings.filters.all")}
            isSelected={interests.length === 0}
            onPress={() => onChange([])}
          />
          <InterestChips
            options={[...addedInterests, ...ownInterests]}
            value={interests}
            onChange={onChange}
          />
        </Row>
      </ScrollView>
      {isSheetOpen && (
        <Sheet title={t("listings.filters.title")} onClose={closeSheet}>
          <Section title={t("feed.area.radius")}>
            <RadiusControl />
          </Section>
          <Section title={t("listings.filters.interests")}>
            <Row gap="sm" isWrapping>
              <InterestChips options={interestValues} value={interests} onChange={onChange} />
            </Row>
          </Section>
          <Button label={t("listings.filters.apply")} onPress={closeSheet} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
