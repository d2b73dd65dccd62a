export const install = {
  title: 'Keep it on your home screen',
  shareSheet: 'Tap Share, then Add to Home Screen. Sign in there with a code from Settings.',
  browserMenu: "Open the browser's menu, then tap Add to Home screen.",
} as const;
