import type { Player, Position } from '@/domain';

/** A game, a team and a player each keep the source's own number. */
export const npbId = (number: number | string): string => `npb-${number}`;

/** As in a lineup or a box score. */
export const POSITION_BY_LETTER: Record<string, Position | undefined> = {
    投: 'P',
    捕: 'C',
    一: '1B',
    二: '2B',
    三: '3B',
    遊: 'SS',
    左: 'LF',
    中: 'CF',
    右: 'RF',
    指: 'DH',
    打: 'PH',
    走: 'PR',
};

/** The files have no Latin names but machine-made ones, which are often wrong, so the Japanese name serves both languages. */
function namesOf(
    fullName: string,
    surname = fullName.replace(/ .*/, '')
): Pick<Player, 'name' | 'shortName' | 'nameJa' | 'shortNameJa'> {
    const name = fullName.slice(0, 100);
    const shortName = surname.slice(0, 100);
    return { name, shortName, nameJa: name, shortNameJa: shortName };
}

export function playerOf(id: string, teamId: string, fullName: string, surname?: string): Player {
    // No file gives a nationality. Players from abroad are registered in katakana.
    const isJapanese = /[\p{sc=Han}\p{sc=Hiragana}]/u.test(fullName);
    return { id, teamId, ...namesOf(fullName, surname), number: null, bats: null, throws: null, isJapanese };
}
