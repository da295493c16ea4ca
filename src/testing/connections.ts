import type { ConnectionDetail } from "@/services/generated/api";

export function createConnection(): ConnectionDetail {
  return {
    id: "pair",
    profile: {
      id: "juniper-id",
      alias: "juniper",
      bio: "Night-shift baker.",
      interests: ["books", "baking", "film"],
      publicInterests: ["books", "baking"],
    },
    source: "wave",
    createdAt: "2027-01-05T12:00:00Z",
  };
}
