import { toRomaji } from 'wanakana';
import type { Player } from '@/domain';

/** Old or variant characters of names, each followed by the one that people type. */
const VARIANT_PAIRS =
    '髙高 﨑崎 嵜崎 邊辺 邉辺 齋斉 齊斉 斎斉 澤沢 濱浜 濵浜 廣広 國国 眞真 嶋島 德徳 櫻桜 龍竜 瀨瀬 栁柳 惠恵 藏蔵 會会 𠮷吉';
const USUAL_KANJI = new Map(VARIANT_PAIRS.split(' ').map((pair) => [...pair] as [string, string]));

/** In lower-case Latin letters, digits and kanji, whatever width, accents or kana it was written with. */
const wordsOf = (text: string): string[] =>
    toRomaji(text.normalize('NFKC').replaceAll('・', ' '))
        .toLowerCase()
        .normalize('NFD')
        .replace(/[^\p{L}\p{N}\s]/gu, '')
        .replace(/\p{sc=Han}/gu, (kanji) => USUAL_KANJI.get(kanji) ?? kanji)
        .split(/\s+/)
        .filter(Boolean);

const KUNREI: Record<string, string> = { shi: 'si', sh: 'sy', chi: 'ti', ch: 'ty', tsu: 'tu', fu: 'hu', ji: 'zi', j: 'zy' };

/** One spelling for the ways to write a Japanese sound: Ohtani and Ootani, Homma and Honma, Tsuji and Tuzi, Moinelo and Moinero. */
const soundOf = (word: string): string =>
    word
        .replace(/o(?:[ou]+|h(?![aeiouy]))/g, 'o')
        .replace(/([aeiu])\1+/g, '$1')
        .replace(/m(?=[bmp])/g, 'n')
        .replace(/shi?|chi?|tsu|fu|ji?/g, (letters) => KUNREI[letters] ?? letters)
        .replaceAll('l', 'r');

/** What a search looks in: each word of each of his names, and each name without spaces in both orders, as written and as it sounds. */
export function searchTextOf({ name, nameJa, nameKana, shortName, shortNameJa }: Player): string {
    const names = [...new Set([name, nameJa, nameKana, shortName, shortNameJa])].map((each) => wordsOf(each ?? ''));
    const spellings = names.flatMap((words) => [...words, words.join(''), words.toReversed().join('')]).filter(Boolean);
    return ` ${[...new Set([...spellings, ...spellings.map(soundOf)])].join(' ')} `;
}

/** `LIKE` patterns for one typed word, any of which will do. A word has only letters, so nothing typed can act as a pattern. */
type Patterns = (word: string) => string[];

/** Fewer letters than this would match a great many names by sound or by ending. */
const FEWEST_LOOSE_LETTERS = 3;

/** Kanji may stand anywhere in a name. Letters begin it, or end it, since a reading can come with no space before the given name. */
export const anyMatch: Patterns = (word) => {
    if (/\p{sc=Han}/u.test(word)) return [`%${word}%`];
    const loose = [word, soundOf(word)].filter(({ length }) => length >= FEWEST_LOOSE_LETTERS);
    return [...new Set([`% ${word}%`, ...loose.flatMap((each) => [`% ${each}%`, `%${each} %`]), `% ${soundOf(word)} %`])];
};

const wholeName: Patterns = (word) => [`% ${word} %`];
const soundsAlike: Patterns = (word) => wholeName(soundOf(word));
const beginning: Patterns = (word) => [`% ${word}%`];

/** The best first. */
export const BETTER_MATCHES = [wholeName, soundsAlike, beginning];

/** "Oda17" is a name and a number. */
export function parseSearch(text: string): { words: string[]; numbers: string[] } {
    const parts = [...new Set(wordsOf(text).flatMap((word) => word.match(/\d+|\D+/g) ?? []))];
    return { words: parts.filter((part) => /\D/.test(part)), numbers: parts.filter((part) => /\d/.test(part)) };
}
