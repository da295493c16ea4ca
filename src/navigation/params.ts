import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { AgendaSection } from "@/services/generated/api";

import type { AccountParams } from "./params/account";
import type { AlbumParams } from "./params/album";
import type { CallParams } from "./params/call";
import type { ConnectionParams } from "./params/connection";
import type { GatheringParams } from "./params/gathering";
import type { ListingParams } from "./params/listing";
import type { ModerationParams } from "./params/moderation";
import type { SafetyParams } from "./params/safety";
import type { VoicemailParams } from "./params/voicemail";

export type TabParams = {
  Feed: undefined;
  Agenda: { section?: AgendaSection } | undefined;
  Signal: undefined;
  Connections: { page?: "connections" | "responses" | "voicemail" } | undefined;
  Profile: undefined;
};

type OnboardingParams = {
  Welcome: undefined;
  Code: { identifier: string };
  Underage: undefined;
  AccountLoading: undefined;
  AgeGate: undefined;
  ProfileSetup: { birthDate: string };
};

type HomeParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Area: undefined;
};

export type StackParams = OnboardingParams &
  HomeParams &
  GatheringParams &
  ListingParams &
  ConnectionParams &
  CallParams &
  VoicemailParams &
  SafetyParams &
  AlbumParams &
  ModerationParams &
  AccountParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's interface
    interface RootParamList extends StackParams {}
  }
}
