import { hasHeader, mergeUpdate, scoreGame, type GameRecord, type GameUpdate } from '@/domain';
import { gameUpdateSchema } from '@/domain/schemas';
import { npbSource } from '..';
import { BOX_COLUMNS } from '../boxLines';
import { PLAY_COLUMNS } from '../plays/rows';
import { SCHEDULE_COLUMNS } from '../schedule';

// Made-up files in the source's layout: the Tigers at the Giants, with made-up players.

export type Cells = Record<string, string | number>;

export function csv(columns: readonly string[], rows: Cells[]): string {
    const quote = (cell: string | number = '') => (/[",\n]/.test(`${cell}`) ? `"${`${cell}`.replaceAll('"', '""')}"` : cell);
    return [columns.join(), ...rows.map((row) => columns.map((column) => quote(row[column])).join())].join('\n');
}

export const read = (text: string) => npbSource.read({ path: 'made-up.csv', text });

const FIXTURE = { game_id: 77, game_date: '2031-05-04 18:00:00+09:00', home_team_id: 1, away_team_id: 5 };

export const scheduleRow = (cells: Cells = {}): Cells => ({
    ...FIXTURE,
    game_kind_id: 1,
    round: 3,
    game_state: 2,
    home_score: 2,
    away_score: 1,
    stadium_name_short: '東京ドーム',
    last_updated: '2031-05-05 00:00:00+00:00',
    ...cells,
});
export const schedule = (...rows: Cells[]) => csv(SCHEDULE_COLUMNS, rows.map(scheduleRow));
export const boxLines = (...rows: Cells[]) =>
    csv(
        BOX_COLUMNS,
        rows.map((row) => ({ game_id: 77, team_id: 5, ...row }))
    );

/** Numbered from 101 and 201: the order, the starter, then the bench. */
const SQUADS = {
    away: '赤井 青井 白井 黒井 茶井 紺井 緑井 桃井 灰井 金井 銀井 銅井 鉄井'.split(' '),
    home: '春野 夏野 秋野 冬野 東野 西野 南野 北野 朝野 夜野 昼野 夕野 暁野'.split(' '),
};
const numberOf = (name = '') => {
    const [away, home] = [SQUADS.away.indexOf(name), SQUADS.home.indexOf(name)];
    return away >= 0 ? 101 + away : home >= 0 ? 201 + home : '';
};
export const idOf = (name: string) => `npb-${numberOf(name)}`;

const lineup = (names: string[], hasHitter: boolean) =>
    [...'中二遊一左三右捕指']
        .map((letter, index) =>
            letter === '指' && !hasHitter ? `9番:${names[9]}(投)` : `${index + 1}番:${names[index]}(${letter})`
        )
        .join('、');

/** A line of commentary, alone or with some of its row's cells. */
export type Said = string | [string, Cells];

export function playRows(lines: Said[], { hasHitter = true, cells = {} as Cells } = {}): Cells[] {
    const opening = [
        '先発ピッチャーは巨人が夜野、阪神が金井',
        `先攻:阪神のスターティングラインアップは${lineup(SQUADS.away, hasHitter)}`,
        `後攻:巨人のスターティングラインアップは${lineup(SQUADS.home, hasHitter)}`,
    ];
    const pitchers = { 表: '夜野', 裏: '金井' };
    let [half, batter] = ['試合前情報', ''];
    return [...opening, ...lines].map((line, index) => {
        const [text, own] = typeof line === 'string' ? [line, {}] : line;
        half = /^\d+回[表裏]/.exec(text)?.[0] ?? half;
        batter = /＜.*：(.*)＞/.exec(text)?.[1] ?? batter;
        const side = half.endsWith('裏') ? '裏' : '表';
        pitchers[side] = /投手交代:\S+→(\S+)/.exec(text)?.[1] ?? pitchers[side];
        const opponents = { batter: numberOf(batter), pitcher: numberOf(pitchers[side]) };
        return {
            ...FIXTURE,
            game_type_id: 1,
            play_id: index + 1,
            game_state_name: half,
            description_jap: text,
            ...opponents,
            ...cells,
            ...own,
        };
    });
}

export const plays = (...given: Parameters<typeof playRows>) => csv(PLAY_COLUMNS, playRows(...given));

export function scored(updates: GameUpdate[]) {
    const record = updates.map((update) => gameUpdateSchema.parse(update)).reduce<GameRecord>(mergeUpdate, { id: 'npb-77' });
    if (!hasHeader(record)) throw new Error('no header');
    return scoreGame(record);
}

/** Reads and scores one game's commentary. */
export function follow(...given: Parameters<typeof playRows>) {
    const { games, remarks } = read(plays(...given));
    const game = scored(games);
    const lineOf = (role: 'batting' | 'pitching') => (name: string) =>
        game[role].find(({ playerId }) => playerId === idOf(name))?.values;
    return {
        ...game,
        remarks: remarks.filter((remark) => !remark.includes('the rows stop')),
        last: game.plateAppearances.findLast(({ result }) => result !== null),
        battingOf: lineOf('batting'),
        pitchingOf: lineOf('pitching'),
    };
}

/** Scoreless halves of three ground balls each, from the top of the first. */
export function quietHalves(count: number, { hasHitter = true } = {}): string[] {
    return Array.from({ length: count }, (_, index) => {
        const inning = Math.floor(index / 2);
        const names = index % 2 === 0 ? SQUADS.away : SQUADS.home;
        const appearances = [0, 1, 2].flatMap((outs) => {
            const slot = (inning * 3 + outs) % 9;
            const name = names[slot === 8 && !hasHitter ? 9 : slot];
            return [`＜${slot + 1}番：${name}＞${'無一二'[outs]}死走者なし`, `1球目:サードゴロ ${outs + 1}アウト`];
        });
        return [`${inning + 1}回${'表裏'[index % 2]} 巨0-0神`, ...appearances];
    }).flat();
}
