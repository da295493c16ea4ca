import { useState } from "react";
import { useTranslation } from "react-i18next";

import { MIN_SEARCH_LENGTH, useLocalitySearch } from "@/hooks/area/useArea";
import { describeError } from "@/services/errors";
import type { Locality } from "@/services/generated/api";

import { Card } from "../ui/Card";
import { ListRow } from "../ui/ListRow";
import { Text } from "../ui/Text";
import { TextField } from "../ui/TextField";

export function describeLocality({ region, country }: Locality): string {
  return [region, country].filter(Boolean).join(", ");
}

interface LocalitySearchProps {
  autoFocus?: boolean;
  onSelect: (locality: Locality) => void;
}

export function LocalitySearch({ autoFocus, onSelect }: LocalitySearchProps) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const query = text.trim();
  const { data, error } = useLocalitySearch(query);
  const localities = query.length >= MIN_SEARCH_LENGTH ? data : undefined;

  return (
    <>
      <TextField
        label={t("feed.area.search")}
        value={text}
        onChangeText={setText}
        autoFocus={autoFocus}
        autoCorrect={false}
        returnKeyType="search"
        hint={localities?.length === 0 ? t("feed.area.noMatch") : undefined}
        error={error ? describeError(error) : undefined}
      />
      {localities && localities.length > 0 && (
        <Card>
          {localities.map((locality) => (
            <ListRow
              key={locality.id}
              icon="map-pin"
              title={locality.name}
              subtitle={describeLocality(locality)}
              onPress={() => onSelect(locality)}
            />
          ))}
        </Card>
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t("feed.area.credit")}
      </Text>
    </>
  );
}
