import { toRomaji } from 'wanakana';
import type { Player } from '@/domain';
import { language, names } from '@/locales';

/** How to say a name that is shown in kanji: in kana, or for English in Latin letters. */
export function readingOf(player: Player): string | undefined {
    if (!player.nameKana || !/\p{Script=Han}/u.test(names.fullPlayer(player))) return undefined;
    if (language === 'ja') return player.nameKana;
    // Two names run together would read as one long word.
    return /\s/.test(player.nameKana) ? toRomaji(player.nameKana).replace(/(^|\s)\w/g, (first) => first.toUpperCase()) : undefined;
}
