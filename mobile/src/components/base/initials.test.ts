import { initialsOf } from './initials';

test.each([
  [
    ['mina', 'Jun'],
    ['M', 'J'],
  ],
  [
    ['김지우', '이민수'],
    ['김', '이'],
  ],
  [
    ['김지우', '김민수'],
    ['지', '민'],
  ],
  [
    ['김민수', '김민지'],
    ['수', '지'],
  ],
  [
    ['김지우', '김민수', '김민지'],
    ['지', '수', '민'],
  ],
  [
    ['田中 太郎', '田中 花子'],
    ['太', '花'],
  ],
  [
    ['Mina', 'Minho', 'Jun'],
    ['Ma', 'Mh', 'J'],
  ],
  [
    [null, null],
    ['', ''],
  ],
])('%j get the avatars %j', (names, expected) => {
  const members = names.map((display_name, index) => ({ id: String(index), joined_at: '', display_name }));
  const initials = initialsOf(members);
  expect(members.map(({ id }) => initials.get(id))).toEqual(expected);
});
