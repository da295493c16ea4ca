import type {
  AgendaSection,
  GatheringDuplicateInput,
  GatheringInput,
  InviteRequest,
  RadiusKm,
} from "./generated/api";
import { request } from "./http";

export const gatheringsApi = {
  listFeed: (geohash: string, radiusKm: RadiusKm, cursor?: string) =>
    request("get", "/feed", { query: { geohash, radiusKm, cursor } }),
  listAgenda: (section: AgendaSection, cursor?: string) =>
    request("get", "/agenda", { query: { section, cursor, limit: 50 } }),
  get: (id: string) => request("get", "/gatherings/{gathering_id}", { path: { gathering_id: id } }),
  create: (body: GatheringInput, idempotencyKey: string) =>
    request("post", "/gatherings", { body, header: { "idempotency-key": idempotencyKey } }),
  update: (id: string, body: GatheringInput) =>
    request("put", "/gatherings/{gathering_id}", { path: { gathering_id: id }, body }),
  cancel: (id: string) =>
    request("post", "/gatherings/{gathering_id}/cancel", { path: { gathering_id: id } }),
  requestInvite: (id: string, body: InviteRequest) =>
    request("put", "/gatherings/{gathering_id}/invite", { path: { gathering_id: id }, body }),
  withdrawInvite: (id: string) =>
    request("delete", "/gatherings/{gathering_id}/invite", { path: { gathering_id: id } }),
  checkIn: (id: string) =>
    request("post", "/gatherings/{gathering_id}/check-in", { path: { gathering_id: id } }),
  listGuests: (id: string, isSeated: boolean, cursor?: string) =>
    request("get", "/gatherings/{gathering_id}/guests", {
      path: { gathering_id: id },
      query: { isSeated, cursor, limit: 50 },
    }),
  approveInvite: (id: string, inviteId: string) =>
    request("post", "/gatherings/{gathering_id}/guests/{invite_id}/approve", {
      path: { gathering_id: id, invite_id: inviteId },
    }),
  declineInvite: (id: string, inviteId: string) =>
    request("post", "/gatherings/{gathering_id}/guests/{invite_id}/decline", {
      path: { gathering_id: id, invite_id: inviteId },
    }),
  checkInGuest: (id: string, inviteId: string) =>
    request("post", "/gatherings/{gathering_id}/guests/{invite_id}/check-in", {
      path: { gathering_id: id, invite_id: inviteId },
    }),
  acceptRules: (id: string, rulesVersion: number) =>
    request("put", "/gatherings/{gathering_id}/rules-acceptance", {
      path: { gathering_id: id },
      body: { rulesAccepted: true, rulesVersion },
    }),
  subscribeToSeat: (id: string) =>
    request("put", "/gatherings/{gathering_id}/seat-subscription", { path: { gathering_id: id } }),
  unsubscribeFromSeat: (id: string) =>
    request("delete", "/gatherings/{gathering_id}/seat-subscription", {
      path: { gathering_id: id },
    }),
  duplicate: (id: string, body: GatheringDuplicateInput, idempotencyKey: string) =>
    request("post", "/gatherings/{gathering_id}/duplicate", {
      path: { gathering_id: id },
      header: { "idempotency-key": idempotencyKey },
      body,
    }),
  listAnnouncements: (id: string, cursor?: string) =>
    request("get", "/gatherings/{gathering_id}/announcements", {
      path: { gathering_id: id },
      query: { cursor },
    }),
  createAnnouncement: (id: string, body: string, idempotencyKey: string) =>
    request("post", "/gatherings/{gathering_id}/announcements", {
      path: { gathering_id: id },
      header: { "idempotency-key": idempotencyKey },
      body: { body },
    }),
  getInviteLink: (id: string) =>
    request("get", "/gatherings/{gathering_id}/invite-link", { path: { gathering_id: id } }),
  resetInviteLink: (id: string) =>
    request("post", "/gatherings/{gathering_id}/invite-link/reset", { path: { gathering_id: id } }),
  redeemInviteCode: (code: string) => request("post", "/invite-codes/redeem", { body: { code } }),
  listInvitees: (id: string, cursor?: string) =>
    request("get", "/gatherings/{gathering_id}/invitees", {
      path: { gathering_id: id },
      query: { cursor },
    }),
  inviteConnection: (id: string, userId: string) =>
    request("put", "/gatherings/{gathering_id}/invitees/{user_id}", {
      path: { gathering_id: id, user_id: userId },
    }),
};
