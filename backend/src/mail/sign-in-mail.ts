import type { SignInPass } from '@family-ledger/core';

const TEXTS = {
  en: {
    subject: 'Sign in to Family Ledger',
    lead: 'Open this link to sign in to Family Ledger.',
    button: 'Sign in',
    orCode: 'Or type this code where you asked to sign in:',
    validity: (minutes: number) => `Either works once, for ${minutes} minutes. Don't share them with anyone.`,
    unasked: "If you didn't ask for it, you can ignore this mail.",
  },
  ko: {
    subject: '가족 가계부 로그인 링크',
    lead: '아래 링크를 열면 가족 가계부에 로그인할 수 있어요.',
    button: '로그인하기',
    orCode: '로그인 화면에 이 코드를 입력해도 돼요.',
    validity: (minutes: number) =>
      `링크나 코드는 ${minutes}분 동안 한 번만 쓸 수 있어요. 다른 사람에게 알려 주지 마세요.`,
    unasked: '요청한 적이 없다면 이 메일은 무시해도 돼요.',
  },
  ja: {
    subject: '家族の家計簿のログインリンク',
    lead: '下のリンクを開くと、家族の家計簿にログインできます。',
    button: 'ログインする',
    orCode: 'ログイン画面にこのコードを入力することもできます。',
    validity: (minutes: number) =>
      `リンクとコードは、${minutes}分以内にどちらかを1回だけ使えます。ほかの人には教えないでください。`,
    unasked: 'お心当たりがない場合は、このメールを破棄してください。',
  },
};

/** Goes by the language subtag alone, and is English for any language but Korean and Japanese. */
function languageOf(tag: string): keyof typeof TEXTS {
  const subtag = tag.toLowerCase().split(/[-_]/)[0];
  return subtag === 'ko' || subtag === 'ja' ? subtag : 'en';
}

/** The mail holds nothing that a user typed, and loads nothing when it is opened. */
export function signInMail({ link, code, minutes }: SignInPass, languageTag: string) {
  const language = languageOf(languageTag);
  const { subject, lead, button, orCode, validity, unasked } = TEXTS[language];
  return {
    subject,
    headers: { 'Content-Language': language, 'Auto-Submitted': 'auto-generated' },
    text: `${lead}\n\n${link}\n\n${orCode}\n\n${code}\n\n${validity(minutes)}\n${unasked}\n`,
    html: `<!doctype html>
<html lang="${language}"><body style="margin:0;padding:32px 24px;font:16px/1.6 sans-serif;color:#1c1917">
<p>${lead}</p>
<p style="margin:28px 0"><a href="${link}" style="padding:14px 28px;border-radius:14px;background:#4f46e5;color:#fff;font-weight:bold;text-decoration:none">${button}</a></p>
<p>${orCode}</p>
<p style="margin:0 0 28px;font:bold 28px/1.2 monospace;letter-spacing:4px">${code}</p>
<p style="font-size:14px;color:#57534e">${validity(minutes)}<br>${unasked}</p>
</body></html>`,
  };
}
