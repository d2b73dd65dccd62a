export const rates = {
  title: 'Exchange rates',
  intro: {
    table: "These rates come from your server. Tap a currency to type today's rate yourself.",
    starter:
      "Your server has only the rates that came with it, from the European Central Bank. Prices from them are provisional until it loads real ones. Tap a currency to type today's rate.",
    none: "Your server has no rates yet. Tap a currency to type today's rate.",
    offline: "These are the last rates that this device received. Tap a currency to type today's rate.",
  },
  inUse: 'In use',
  others: 'Other currencies',
  all: 'Currencies',
  sources: {
    table: 'Published rate of {{date}}',
    starter: 'Starter rate of {{date}}',
    typed: 'Typed on {{date}}',
  },
  today: "Today's {{currency}} rate",
  serves: 'Everyone in the household uses it for entries and balances, until a rate closer to their date is known.',
  saved: "Today's rate saved",
  remove: 'Remove the typed rate',
  removed: 'Typed rate removed',
  old: "This rate is from {{date}}. What is today's?",
  enter: 'Update',
  skip: 'Skip',
} as const;
