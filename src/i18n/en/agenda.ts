export const agenda = {
  sections: { going: "going", hosting: "hosting", past: "past" },
  browse: "Read the paper",
  enterInviteCode: "Enter an invite code",
  map: {
    open: "Map of your plans",
    title: "your map",
    cluster: "{{count}} gatherings",
    hint_one: "{{count}} gathering ahead. Tap its pin.",
    hint_other: "{{count}} gatherings ahead. Tap a pin.",
    showAll: "Show all gatherings",
    directionsTo: "Directions to {{title}}",

    approximate: "The pin is approximate",
    unavailable: "The map isn’t available on this phone, so here are the addresses.",
    empty: {
      title: "Nowhere to be, yet",
      message: "Gatherings appear here when you host one or a host gives you a seat.",
    },
  },
  empty: {
    going: {
      title: "Nothing in the diary",
      message: "Ask for a seat at something and it will show up here.",
    },
    hosting: {
      title: "Your table is free",
      message: "Pick a day, write a few house rules, and see who comes.",
    },
    past: {
      title: "No stories yet",
      message: "Gatherings you’ve been to are kept here, with their albums.",
    },
  },
} as const;
