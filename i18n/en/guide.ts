export const guide = {
  welcome: {
    title: 'What sounds good?',
    message: 'Name a dish, a mood or a beer you like. I’ll pick a few styles and tell you why.',
    examples: {
      dish: 'Mushroom risotto tonight',
      mood: 'A cold evening by the fire',
      flavor: 'Fruity, but not bitter',
      drink: 'I usually drink white wine',
    },
  },
  inputLabel: 'Ask the guide',
  placeholder: 'A mood, a dish, a flavor…',
  send: 'Send',
  counter: '{{count}} of {{limit}} left today',
  includeNotes: 'Include my journal notes',
  disclosure: {
    title: 'Include your journal notes?',
    message:
      'To match your taste, each question goes to Hopstamp’s server with your {{entryCount}} latest rated tastings: the beer’s name, its style, your rating and the first {{noteLength}} characters of your note.\n\nThe server keeps neither your question nor your notes. It counts questions under a random ID.',
    decline: 'Send without',
    accept: 'Send with notes',
  },
  pending: 'Looking over the taps…',
  answered_one: 'One style I’d pour for you',
  answered_other: '{{count}} styles I’d pour for you',
  noMatch: "The guide couldn't match a style, try rephrasing.",
  failed: 'The guide didn’t answer.',
  limitReached: 'Daily limit reached, back tomorrow',
  offline: "You're offline",
  searchCatalog: 'Search styles instead',
  loadFailed: 'The Guide couldn’t open',
  unavailable: {
    title: 'The Guide isn’t available',
    message:
      'This copy of Hopstamp isn’t connected to a server, so nothing is sent. You can still find a style by flavor, strength or country.',
  },
} as const;
