export const deleted = {
  title: 'Recently deleted',
  explanation: 'Any member can restore an entry for {{days}} days. After that it is erased for good.',
  empty: 'Nothing was deleted in the last {{days}} days.',
  on: 'Deleted {{date}}',
  sharesOn: '{{shares}} of {{total}} installments deleted {{date}}',
  restore: 'Restore',
  restoreNamed: 'Restore {{name}}',
  restored: 'Entry restored',
} as const;
