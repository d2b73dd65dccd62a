export const onboarding = {
  title: 'Set up your household',
  body: 'Start a new ledger, or join the one your family already keeps.',
  uncheckedTitle: "Couldn't check your household",
  uncheckedBody: 'You may already have one. Check your connection and try again.',
  removed: 'You are no longer a member of your previous household.',
  create: {
    title: 'Create household',
    name: 'Household name',
    nameExample: 'e.g. Our home',
    currencyHint: 'Totals and budgets are shown in this currency.',
    submit: 'Start the ledger',
  },
  join: {
    title: 'Join with code',
    hint: "Enter the 6-character code from a member's Settings.",
    submit: 'Join household',
  },
  displayNameHint: 'Your family sees this on the entries you add.',
} as const;
