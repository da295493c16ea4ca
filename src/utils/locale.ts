import { getLocales } from "expo-localization";

/** The API takes a country. A locale can instead name a region such as "419", Latin America. */
export function getDeviceCountry(): string | undefined {
  return getLocales()[0].regionCode?.match(/^[A-Z]{2}$/)?.[0];
}
