import { ascending, groupBy, type Member } from '@family-ledger/core';

type Named = Pick<Member, 'id' | 'display_name' | 'joined_at'>;

/** One Hangul, kana or kanji character fills an avatar, where two Latin letters fit. */
const WIDE = /[\u2e80-\u9fff\uac00-\ud7a3]/;

const lettersOf = ({ display_name }: Named) => [...(display_name ?? '').normalize('NFC').replace(/\s/g, '')];

/** Initials for names that start alike, each from the first letter that sets it apart: 김지우 is 지, and Minho is Mh. */
function tellApart(first: string, members: Named[]): [string, string][] {
  const taken = new Set<string>();
  return members.map((member) => {
    const others = members.filter((other) => other !== member).map(lettersOf);
    const rest = lettersOf(member).slice(1);
    const own = rest.filter((letter, index) => others.every((letters) => letters[index + 1] !== letter));
    const choices = [...own, ...rest].map((letter) => (WIDE.test(first + letter) ? letter : first + letter));
    const initial = choices.find((choice) => !taken.has(choice)) ?? first;
    taken.add(initial);
    return [member.id, initial];
  });
}

/** What each member's avatar shows, by id. */
export function initialsOf(members: Iterable<Named>): Map<string, string> {
  const byJoining = [...members].sort(ascending((member) => member.joined_at + member.id));
  const alike = groupBy(byJoining, (member) => lettersOf(member)[0]?.toUpperCase() ?? '');
  return new Map(
    [...alike].flatMap(([first, group]) => (group.length > 1 ? tellApart(first, group) : [[group[0].id, first]])),
  );
}
