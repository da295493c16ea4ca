export const feed = {
  title: "the paper",
  pages: { gatherings: "gatherings", date: "personals", friend: "friends" },
  host: "Host a gathering",
  empty: {
    title: "Nothing nearby yet — host one.",
    message: "Four chairs and a pot of tea count as a gathering.",
    widen: "Look within {{radiusKm}} km",
  },
  area: {
    title: "your area",
    summary: "{{name}} · {{radiusKm}} km",
    change: "Change area, {{summary}}",
    radius: "How far to look",
    kilometres: "{{radiusKm}} km",
    where: "Where",
    locate: "Use my location",
    type: "Type a city or neighbourhood",
    promptTitle: "Where shall we look?",
    promptMessage:
      "Your phone rounds your position to about a kilometre before sending it, and we don’t keep it.",
    noPosition: "We couldn’t get your location. Type where you are, or allow location in settings.",
    search: "City or neighbourhood",
    noMatch: "No match. Try the nearest larger town.",
    credit: "Place names from GeoNames, CC BY 4.0",
  },
} as const;
