import type { Translation } from '@/i18n/translation';

export const install: Translation<'install'> = {
  title: '홈 화면에 추가해 보세요',
  shareSheet: '공유를 누른 뒤 ‘홈 화면에 추가’를 선택하세요. 그 앱에서는 설정에서 받은 코드로 로그인해요.',
  browserMenu: '브라우저 메뉴에서 ‘홈 화면에 추가’를 선택하세요.',
};
