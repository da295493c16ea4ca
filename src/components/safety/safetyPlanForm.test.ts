import { convertToPlanInput } from "./safetyPlanForm";

jest.mock("expo-localization", () => ({ getLocales: () => [{ regionCode: "419" }] }));

test("a locale region that is not a country is not sent", () => {
  const input = convertToPlanInput({
    description: "Coffee with juniper",
    location: "Corner café",
    startDate: "2099-07-10",
    startTime: "19:00",
    checkInTime: "21:00",
    contactName: "Sam",
    contactPhone: "+4915123456789",
    memberName: "Renate",
    localityId: null,
  });

  expect(input.region).toBeNull();
});
