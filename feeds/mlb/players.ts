import { HANDS, SIDES } from '@/domain';
import type { EventBody, EventOf, Header, Player, Side } from '@/domain';
import type { BoxPlayer, FeedPlayer, FeedTeam, LiveFeed } from './liveFeed';
import { codeTable, idOf, oneOf, positionOf, slotOf, tidy } from './values';

const FIRST_TWO_WAY_SEASON = 2022;
const MAX_BENCH = 80;
const MAX_RESERVES = 60;

const nameInJapanese = codeTable<[name: string, kana: string]>({
    'Hirokazu Sawamura': ['澤村 拓一', 'サワムラ ヒロカズ'],
    'Kazuma Okamoto': ['岡本 和真', 'オカモト カズマ'],
    'Kenta Maeda': ['前田 健太', 'マエダ ケンタ'],
    'Kodai Senga': ['千賀 滉大', 'センガ コウダイ'],
    'Kohei Arihara': ['有原 航平', 'アリハラ コウヘイ'],
    'Masahiro Tanaka': ['田中 将大', 'タナカ マサヒロ'],
    'Masataka Yoshida': ['吉田 正尚', 'ヨシダ マサタカ'],
    'Munetaka Murakami': ['村上 宗隆', 'ムラカミ ムネタカ'],
    'Roki Sasaki': ['佐々木 朗希', 'ササキ ロウキ'],
    'Seiya Suzuki': ['鈴木 誠也', 'スズキ セイヤ'],
    'Shinnosuke Ogasawara': ['小笠原 慎之介', 'オガサワラ シンノスケ'],
    'Shintaro Fujinami': ['藤浪 晋太郎', 'フジナミ シンタロウ'],
    'Shogo Akiyama': ['秋山 翔吾', 'アキヤマ ショウゴ'],
    'Shohei Ohtani': ['大谷 翔平', 'オオタニ ショウヘイ'],
    'Shota Imanaga': ['今永 昇太', 'イマナガ ショウタ'],
    'Tatsuya Imai': ['今井 達也', 'イマイ タツヤ'],
    'Tomoyuki Sugano': ['菅野 智之', 'スガノ トモユキ'],
    'Yoshi Tsutsugo': ['筒香 嘉智', 'ツツゴウ ヨシトモ'],
    'Yoshihisa Hirano': ['平野 佳寿', 'ヒラノ ヨシヒサ'],
    'Yoshinobu Yamamoto': ['山本 由伸', 'ヤマモト ヨシノブ'],
    'Yu Darvish': ['ダルビッシュ 有', 'ダルビッシュ ユウ'],
    'Yuki Matsui': ['松井 裕樹', 'マツイ ユウキ'],
    'Yusei Kikuchi': ['菊池 雄星', 'キクチ ユウセイ'],
});

export const boxPlayersOf = (feed: LiveFeed, side: Side): BoxPlayer[] => Object.values(feed.liveData.boxscore.teams[side].players);

/** Everything after the first name, as in De La Cruz, but without a Jr. */
const surnameIn = (name: string): string => name.replace(/^\S+ (\p{Lu}\. )?| (Jr\.?|Sr\.?|II|III|IV)$/gu, '');

/** A schedule gives only a player's number and name. */
export function playerOf(record: FeedPlayer, team: FeedTeam, jerseyNumber?: string | null): Player {
    const name = tidy(record.fullName) ?? `#${record.id}`;
    const [nameJa, nameKana] = nameInJapanese(name) ?? [];
    const hometown = tidy([record.birthCity, record.birthStateProvince, record.birthCountry].filter(Boolean).join(', '));
    return {
        id: idOf(record),
        teamId: idOf(team),
        name,
        shortName: tidy(record.useLastName ?? record.lastName) ?? surnameIn(name),
        nameJa,
        shortNameJa: nameJa?.split(' ')[0],
        // `primaryNumber` is the one that he wore when the file was fetched, perhaps for another club.
        number: tidy(jerseyNumber, 4) ?? tidy(record.primaryNumber, 4) ?? null,
        bats: oneOf([...HANDS, 'S'] as const, record.batSide?.code) ?? null,
        throws: oneOf(HANDS, record.pitchHand?.code) ?? null,
        position: positionOf(record.primaryPosition),
        isJapanese: record.birthCountry === 'Japan' || nameJa !== undefined,
        nameKana,
        birthDate: record.birthDate,
        hometown: hometown ? { en: hometown } : undefined,
    };
}

/** Those whom only the plays or the preview name, such as a probable starter not yet called up. */
function namedElsewhere({ gameData, liveData }: LiveFeed, side: Side): BoxPlayer[] {
    const batsIn = side === 'away' ? 'top' : 'bottom';
    const named = liveData.plays.allPlays.map(({ about, matchup }) =>
        about.halfInning === batsIn ? matchup.batter : matchup.pitcher
    );
    const entering = liveData.plays.allPlays
        .flatMap(({ playEvents }) => playEvents)
        .filter(
            ({ details, player }) =>
                details.eventType?.endsWith('_substitution') && liveData.boxscore.teams[side].players[`ID${player?.id}`]
        )
        .map(({ player }) => player);
    return [gameData.probablePitchers?.[side], ...named, ...entering].flatMap((person) => (person ? [{ person }] : []));
}

export function appearedFor(feed: LiveFeed, side: Side): BoxPlayer[] {
    const { pitchers } = feed.liveData.boxscore.teams[side];
    return boxPlayersOf(feed, side).filter(({ person, battingOrder }) => battingOrder || pitchers.includes(person.id));
}

/** Those not used yet. In spring the box score also lists the rest of the camp, who are left out. */
function reservesOf(feed: LiveFeed, side: Side): BoxPlayer[] {
    const { bench, bullpen } = feed.liveData.boxscore.teams[side];
    return boxPlayersOf(feed, side)
        .filter(({ person }) => bench.includes(person.id) || bullpen.includes(person.id))
        .slice(0, MAX_RESERVES);
}

/**
 * One who is on both rosters, lent in spring or traded during a suspension, goes with the side that he played for.
 * One who played for both is listed for each.
 */
export function playersOf(feed: LiveFeed): Player[] {
    const { players: records, teams } = feed.gameData;
    const listed: { number: number; player: Player }[] = [];
    for (const listOf of [appearedFor, reservesOf, namedElsewhere]) {
        for (const side of SIDES) {
            for (const { person, jerseyNumber } of listOf(feed, side)) {
                if (listOf !== appearedFor && listed.some(({ number }) => number === person.id)) continue;
                const player = playerOf({ ...person, ...records[`ID${person.id}`] }, teams[side], jerseyNumber);
                listed.push({ number: person.id, player });
            }
        }
    }
    return listed.sort((a, b) => a.number - b.number).map(({ player }) => player);
}

/** Undefined until the side has named its nine and its pitcher. */
export function lineupOf(feed: LiveFeed, side: Side, header: Header, players: Player[]): EventBody<EventOf<'lineup'>> | undefined {
    const { pitchers } = feed.liveData.boxscore.teams[side];
    const roster = boxPlayersOf(feed, side);
    // The team's own `battingOrder` is the lineup as it stands now. A starter is known by his round number.
    const starters = roster
        .filter(({ battingOrder }) => slotOf(battingOrder) && battingOrder?.endsWith('00'))
        .sort((a, b) => Number(a.battingOrder) - Number(b.battingOrder));
    const pitcher = pitchers[0] ?? feed.gameData.probablePitchers?.[side]?.id;
    if (starters.length !== 9 || pitcher === undefined) return undefined;

    const startsAsTwoWay = header.rules.designatedHitter && feed.gameData.game.season >= FIRST_TWO_WAY_SEASON;
    const batters = starters.map(({ person, allPositions, position }) => {
        const first = positionOf(allPositions?.[0] ?? position) ?? 'OF';
        return { playerId: idOf(person), position: person.id === pitcher && startsAsTwoWay ? 'DH' : first };
    });

    // The file's bench holds only those not used yet. In order of number, the whole of it tells nothing of who will come in.
    const pitcherId = idOf({ id: pitcher });
    const listed = new Set([...appearedFor(feed, side), ...reservesOf(feed, side)].map(({ person }) => idOf(person)));
    const reserves = players
        .filter(({ id, teamId }) => listed.has(id) && teamId === header[side].id)
        .map(({ id }) => id)
        .filter((id) => id !== pitcherId && !batters.some(({ playerId }) => playerId === id));
    return { kind: 'lineup', side, batters, pitcherId, bench: reserves.slice(0, MAX_BENCH) };
}
