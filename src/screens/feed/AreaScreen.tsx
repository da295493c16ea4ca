import { useTranslation } from "react-i18next";

import { describeLocality, LocalitySearch } from "@/components/area/LocalitySearch";
import { LocateButton } from "@/components/area/LocateButton";
import { RadiusControl } from "@/components/area/RadiusControl";
import { Card } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScrollBody } from "@/components/ui/ScrollBody";
import { Section } from "@/components/ui/Section";
import { setTypedArea } from "@/hooks/area/useArea";
import type { ScreenProps } from "@/navigation/params";
import type { Locality } from "@/services/generated/api";
import { useAreaStore } from "@/stores/area.store";

export function AreaScreen({ navigation }: ScreenProps<"Area">) {
  const { t } = useTranslation();
  const locality = useAreaStore((state) => state.area?.locality);

  function selectLocality(selected: Locality) {
    setTypedArea(selected);
    navigation.goBack();
  }

  return (
    <Screen title={t("feed.area.title")}>
      <ScrollBody>
        {locality && (
          <Card>
            <ListRow icon="map-pin" title={locality.name} subtitle={describeLocality(locality)} />
          </Card>
        )}
        {locality && (
          <Section title={t("feed.area.radius")}>
            <RadiusControl />
          </Section>
        )}
        <Section title={t("feed.area.where")}>
          {locality && <LocateButton onLocated={navigation.goBack} />}
          <LocalitySearch autoFocus={!locality} onSelect={selectLocality} />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
