import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { FullProfile } from "@/services/generated/api";

import { Avatar } from "../ui/Avatar";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Stack";
import { Tag } from "../ui/Tag";
import { Text } from "../ui/Text";

/** A member's alias, bio and interests, with the two public interests highlighted. */
export function ProfileCard({ profile, children }: { profile: FullProfile; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Card padding="xl">
      <Column align="center">
        <Avatar alias={profile.alias} size={84} />
        <Text variant="title" align="center">
          {profile.alias}
        </Text>
        {profile.bio !== "" && (
          <Text variant="prose" align="center">
            {profile.bio}
          </Text>
        )}
        <Row gap="sm" justify="center" isWrapping>
          {profile.interests.map((interest) => (
            <Tag
              key={interest}
              label={t(`interests.${interest}`)}
              tone={profile.publicInterests.includes(interest) ? "secondary" : "neutral"}
            />
          ))}
        </Row>
      </Column>
      {children}
    </Card>
  );
}
