export const signal = {
  title: "signal",
  switchLabel: "Your light",
  endsAt: "Turns off at {{time}}",
  switchOn: "Switch on",
  on: {
    title: "Your light is on",
    audience: "People nearby see only",
    hint: "Tap the light to turn it off.",
  },
  off: {
    title: "Open to a hello?",
    audience: "Others will see only",
    hint: "Tap the light to be seen for one hour.",
  },
  disconnected:
    "The signal and waves need a live connection. They’ll be back as soon as you’re online.",
  disconnectedWhileOn:
    "The signal and waves need a live connection. Your light still turns itself off when the hour is up.",
  permission: {
    undetermined: {
      title: "Who’s nearby?",
      message:
        "Porchlight uses your location to find lights near you. Only a rough square of the map leaves your phone, and nobody is shown it.",
    },
    blocked: {
      title: "Location is off",
      message:
        "The signal needs your location to know who’s near. Allow it for Porchlight while you’re using the app.",
    },
    approximate: {
      title: "Your location is too rough",
      message:
        "Approximate location can be kilometres out. Turn on precise location: Porchlight still blurs it before it leaves your phone.",
    },
    allow: "Allow location",
  },
  noPositionTitle: "Where are you?",
  noPosition: "We can’t tell where you are. Check that location services are on, then try again.",
  nearby: {
    count: "{{count}} nearby",
    countAtLeast: "{{count}}+ nearby",
    emptyTitle: "No other lights just now",
    emptyMessage: "Anyone who switches on nearby will appear here by themselves.",
    blurred: "Distances are blurred on purpose",
    explainer:
      "We only know which square of the map a light was switched on in, and a square is up to 1.2 km across. “<100 m” means your square, and “<500 m” one next to it, so someone may really be up to 1.4 km or 2.7 km away. Nobody ever sees a map, a direction or an address.",
  },
  bands: { sameCell: "<100 m", adjacentCell: "<500 m" },
  wave: {
    received: "Waving at you",
    send: "Say hello",
    sendTo: "Say hello to {{alias}}",
    linePrompt: "Pick a line. If they wave back, you’re connected and can call each other.",
    return: "Wave back",
    returnTo: "Wave back to {{alias}}",
    sent: "sent",
    connected: "connected",
    quote: "“{{line}}”",
    lines: {
      hello: "Hello there!",
      coffee: "Fancy a coffee?",
      walk: "Up for a short walk?",
      interests: "I like your interests.",
    },
    needsSignalTitle: "Switch your light on first",
    needsSignalMessage:
      "Waves go between lights. For one hour, people nearby will see your alias and two interests.",
    connectedToast: "You and {{alias}} are connected",
  },
  errors: {
    signal_inactive: "Your light has gone off. Switch it on to wave.",
    wave_limit: "That’s ten waves in an hour. You can wave again in {{delay}}.",
    cell_change_limit: "You’ve looked from a lot of places this hour. Try again in {{delay}}.",
  },
} as const;
