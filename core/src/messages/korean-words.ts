import { FIGURE } from './amounts';

const ISSUER =
  '(?:KB국민|KB|국민|신한|삼성|현대|롯데|KEB하나|하나|우리|NH농협|NH|농협|IBK기업|IBK|기업|씨티|부산|대구|경남|광주|전북|제주|수협|' +
  'SC제일|SC|JB|iM|우체국|새마을금고|MG|신협|BC|비씨|카카오뱅크|카카오페이|케이뱅크|토스뱅크|토스)';
const CARD_SORT = '(?: ?(?:카드|체크|신용|가족|법인|개인|은행|BC|비씨|Card)){0,3}';

/** The last digits of a card, of which some may be masked. */
export const DIGITS = String.raw`(?<![\d*,])(?=[\d*]{0,3}\d)[\d*]{4}(?![\d*,:/]|\.\d)`;

const ACTION = '(?:승인|취소|거절|사용|결제|출금|입금|접수)';
const QUALIFIER = '(?:해외|국내|온라인|체크|신용|카드|매출|매입|부분|전체|자동|정기|일시불|할부)';

/** An issuer's name where it names a card, or precedes a blanked-out date. In "롯데마트" it names a shop. */
export const CARD = new RegExp(
  String.raw`(?<![가-힣A-Za-z])\[?(${ISSUER}${CARD_SORT})(?:\]? ?\(?${DIGITS}\)?|\]|(?<=카드|은행|뱅크)(?![가-힣])|(?=[ ,]?(?:\n{5}|[출입]금)))`,
);

/** All that comes before the first word of approval on its line, such as "현대카드 M 승인". */
export const HEADING = new RegExp(
  String.raw`^\s*([^\n]{0,40}?)[ \-.]?(?:${QUALIFIER}[ .]?){0,3}(?:승인|취소)(?:취소|거절|완료)?\]?`,
);

/** How a message begins when it does not begin with its shop or amount. */
export const OPENING = new RegExp(
  String.raw`^(?:\[[^\]\n]{2,12}\]|\(광고\)|${ISSUER}${CARD_SORT}(?:[ ,]?\(?[\d*]{4}|[ ,]?\d\d?/\d|[^\n|]{0,16}(?:승인|취소|[출입]금)))`,
);

/** The opening of a further message, where line breaks were lost. */
export const OPENING_WITHIN_LINE = new RegExp(
  String.raw`(?<=[^\s[] |\d원)(?=\[?${ISSUER}${CARD_SORT} ?\(?[\d*]{4}\)? ?${QUALIFIER}?(?:승인|취소))`,
  'g',
);

const UNIT = '(?: ?(?:원|P|점|포인트))?';
const TOTAL = '(?:총 ?|월 ?|당월 ?)?(?:누적|누계|잔액|잔고|잔여 ?한도|(?:이용|사용|출금) ?가능)';
const EXTRA = '(?:캐시백|적립|할인|수수료|포인트|원승인|원거래|원결제)';

/** Running totals and balances. Their figure may be on the next line. */
export const RUNNING_TOTAL = new RegExp(
  String.raw`${TOTAL}(?: ?(?:이용|사용|승인))?(?: ?금?액)?(?:[\s:]{0,4}(?:KRW ?|₩)?-?\d[\d,]{0,18}${UNIT}|$)`,
  'g',
);

/** Other figures that are never what was paid. */
export const SIDE_AMOUNT = new RegExp(
  String.raw`${FIGURE} ?(?:원|P) ?(?:캐시백|적립|할인)(?![가-힣])|(?<![가-힣A-Za-z])${EXTRA}(?: ?(?:예정|금액))?[ :]{0,2}${FIGURE}(?![/:])${UNIT}`,
  'g',
);

/** A bank's text leaves out the unit. */
export const BARE_AMOUNT = new RegExp(
  String.raw`(?<=(?:[출입]금|취소)\s{0,2})${FIGURE}(?![/:*-])|(?<![/:*-])${FIGURE}(?= [출입]금)`,
);

/** The holder's name, an account's number, a phone number and the country's code after a blanked-out amount. */
export const PERSONAL =
  /(?<![가-힣A-Za-z\d*])(?:[가-힣]{1,2}\*{1,3}[가-힣]{0,2}(?: ?님)?|[가-힣*]{2,5} ?(?:고객|회원)?님)(?![가-힣A-Za-z*])|(?<![A-Za-z\d*#-])(?=[\d-]{0,14}\*)[\d*-]{6,24}(?![\d*-])|^1\d{3}-\d{4}$|(?<=\n{3} ?)\([A-Z]{2}\)/gm;

export const INSTALLMENTS = /(?:할부 ?\(?)?(?<![\d,])(\d\d?) ?개월(?: ?할부)?|할부 ?\(?(\d\d?)(?![\d,/])/;

export const MERCHANT_LABEL = /(?:사용처|이용처|가맹점명?|이용가맹점|결제처) ?[: ] ?([^\n]+)/;
export const OTHER_LABEL =
  /체크카드(?:출금|취소)(?: [\d,]+)?|(?<![가-힣])(?:손님명|고객명|거래종류|거래구분|거래시간|거래일시|(?:승인|이용|취소)(?:일시|일자|금액))(?![가-힣]):?/g;

const KEYWORD = `(?:${QUALIFIER}|${ACTION}|완료|금액|개인|법인|본인|가족|무이자|잔액부족|한도초과|원거래일?|알림|안내|되었습니다|됐어요)`;
const SIGNS = String.raw`[\s()[\]:.,/\-]`;

/** Nothing but a card company's own words. */
export const ONLY_KEYWORDS = new RegExp(`^(?:${KEYWORD}|${SIGNS}|[이가을])*$`);

const EDGE_WORD = String.raw`[([]?(?:(?:${QUALIFIER}){0,3}${ACTION}{1,2}(?: ?완료)?|일시불)[)\]]?`;
export const LEADING_KEYWORDS = new RegExp(String.raw`^(?:[\s:/)\]]|${EDGE_WORD}(?:(?<=[)\]])|(?=\s)))+`);
export const TRAILING_KEYWORD = new RegExp(String.raw`(?:[\s/([]|(?:(?<=\s)|(?=[([]))${EDGE_WORD}|\(\s*\))$`);

export const ADVERTISEMENT = /[([]광고[)\]]/;
export const REFUSAL = /거절|거부|실패|잔액 ?부족|한도 ?초과|승인 ?불가/;
export const CANCELLATION = /취소|환불/;
export const APPROVAL = /승인|일시불/;
export const NOTICE = /결제 ?금액|결제하실|예정|입금|청구|명세서|결제 ?대금|카드 ?대금|인증 ?번호|대출|납입|연체/;
export const SPENDING = /사용|결제|출금|체크|할부|개월/;
/** A card company as the payee of a debit: its bill, whose purchases are counted already. */
export const CARD_BILL = new RegExp(`^${ISSUER} ?카드|카드 ?(?:대금|결제|값)`);
