const TEXTS = {
  en: {
    subject: 'Sign in to Family Ledger',
    lead: 'Open this link to sign in to Family Ledger.',
    button: 'Sign in',
    validity: (minutes: number) => `The link works once, for ${minutes} minutes.`,
    unasked: "If you didn't ask for it, you can ignore this mail.",
  },
  ko: {
    subject: '가족 가계부 로그인 링크',
    lead: '아래 링크를 열면 가족 가계부에 로그인할 수 있어요.',
    button: '로그인하기',
    validity: (minutes: number) => `링크는 ${minutes}분 동안 한 번만 쓸 수 있어요.`,
    unasked: '요청한 적이 없다면 이 메일은 무시해도 돼요.',
  },
  ja: {
    subject: '家族の家計簿のログインリンク',
    lead: '下のリンクを開くと、家族の家計簿にログインできます。',
    button: 'ログインする',
    validity: (minutes: number) => `リンクは${minutes}分以内に1回だけ使えます。`,
    unasked: 'お心当たりがない場合は、このメールを破棄してください。',
  },
};

/** Goes by the language subtag alone, and is English for any language but Korean and Japanese. */
function languageOf(tag: string): keyof typeof TEXTS {
  const subtag = tag.toLowerCase().split(/[-_]/)[0];
  return subtag === 'ko' || subtag === 'ja' ? subtag : 'en';
}

/** The mail holds nothing that a user typed, and loads nothing when it is opened. */
export function signInMail(link: string, minutes: number, languageTag: string) {
  const language = languageOf(languageTag);
  const { subject, lead, button, validity, unasked } = TEXTS[language];
  return {
    subject,
    headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
    text: `${lead}\n\n${link}\n\n${validity(minutes)}\n${unasked}\n`,
    html: `<!doctype html>
<html lang="${language}"><body style="margin:0;padding:32px 24px;font:16px/1.6 sans-serif;color:#1c1917">
<p>${lead}</p>
<p style="margin:28px 0"><a href="${link}" style="padding:14px 28px;border-radius:14px;background:#4f46e5;color:#fff;font-weight:bold;text-decoration:none">${button}</a></p>
<p style="font-size:14px;color:#57534e">${validity(minutes)}<br>${unasked}</p>
</body></html>`,
  };
}
