export type SafetyParams = {
  SafetyKit: undefined;
  SafetyPlanEditor: { who: string; where: string; startAt: string; endAt?: string } | undefined;
  SimulatedCall: undefined;
  PhoneAwayOffer: { gatheringId: string };
  PhoneAway: undefined;
};
