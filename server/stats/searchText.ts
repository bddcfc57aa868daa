import { toRomaji } from 'wanakana';
import type { Player } from '@/domain';

/** Old or variant characters of names, each followed by the one that people type. */
const VARIANT_PAIRS =
    '髙高 﨑崎 嵜崎 邊辺 邉辺 齋斉 齊斉 斎斉 澤沢 濱浜 濵浜 廣広 國国 眞真 嶋島 德徳 櫻桜 龍竜 瀨瀬 栁柳 惠恵 藏蔵 會会 𠮷吉';
const USUAL_KANJI = new Map(VARIANT_PAIRS.split(' ').map((pair) => [...pair] as [string, string]));

/** In lower-case Latin letters, digits and kanji, whatever width, accents or kana it was written with. */
export const wordsOf = (text: string): string[] =>
    toRomaji(text.normalize('NFKC').replaceAll('・', ' '))
        .toLowerCase()
        .normalize('NFD')
        .replace(/[^\p{L}\p{N}\s]/gu, '')
        .replace(/\p{sc=Han}/gu, (kanji) => USUAL_KANJI.get(kanji) ?? kanji)
        .split(/\s+/)
        .filter(Boolean);

/** One spelling for the ways to write a Japanese sound: Ohtani and Ootani, Homma and Honma, Moinelo and Moinero. */
export const soundOf = (word: string): string =>
    word
        .replace(/o(?:[ou]+|h(?![aeiouy]))/g, 'o')
        .replace(/([aeiu])\1+/g, '$1')
        .replace(/m(?=[bmp])/g, 'n')
        .replaceAll('l', 'r');

/** What a search looks in: each word of each of his names, and each name without spaces in both orders. A space is on both sides of each. */
export function searchTextOf({ name, nameJa, nameKana, shortName, shortNameJa }: Player): string {
    const names = [...new Set([name, nameJa, nameKana, shortName, shortNameJa])].map((each) => wordsOf(each ?? ''));
    const spellings = names.flatMap((words) => [...words, words.join(''), words.toReversed().join('')]);
    return ` ${[...new Set(spellings.filter(Boolean).map(soundOf))].join(' ')} `;
}
