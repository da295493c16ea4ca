export const agenda = {
  sections: { going: "going", hosting: "hosting", past: "past" },
  browse: "Read the paper",
  enterInviteCode: "Enter an invite code",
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
