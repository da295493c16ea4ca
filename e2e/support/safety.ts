import type { Page } from "@playwright/test";

import { fillField, openFromAgenda, pressButton } from "./actions";
import type { ApiClient } from "./api";

export const CONTACT_PHONE = "+4915123456789";

async function getServerTime(api: ApiClient): Promise<number> {
  return Date.parse((await api.advanceClock(0)).now);
}

/** Arms a plan for `member`, whose check-in is due in `minutes`. */
export async function createSafetyPlan(member: ApiClient, minutes: number) {
  const now = await getServerTime(member);
  return member.call("POST", "/safety-plans", {
    description: "Coffee with juniper",
    location: "Corner café by the bridge",
    startAt: new Date(now).toISOString(),
    checkInAt: new Date(now + minutes * 60_000).toISOString(),
    memberName: "Renate",
    contactName: "Sam",
    contactPhone: CONTACT_PHONE,
    region: "DE",
    localityId: null,
  });
}

export async function fillContactFields(page: Page) {
  await fillField(page, "Their name", "Sam");
  await fillField(page, "Their mobile number", CONTACT_PHONE);
  await fillField(page, "The name they know you by", "Renate");
}

/** Checks wren in to the demo gathering that is in progress, which opens the offer. */
export async function openPhoneAwayOffer(page: Page) {
  await openFromAgenda(page, "going", "Tea and tall tales");
  await pressButton(page, /check in/i);
}
