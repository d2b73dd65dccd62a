import type { Translation } from '@/i18n/translation';

export const categories: Translation<'categories'> = {
  defaults: {
    food: '식비',
    transport: '교통',
    shopping: '쇼핑',
    leisure: '여가',
    groceries: '장보기',
    cafe: '카페',
    housing: '주거',
    bills: '공과금',
    health: '의료·건강',
    education: '교육',
    gifts: '경조사·선물',
    travel: '항공·숙박',
    other: '기타',
    salary: '급여',
    refund: '환불·환급',
    other_income: '기타 수입',
  },
};
