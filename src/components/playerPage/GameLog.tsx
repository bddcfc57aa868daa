import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import {
    cellsOf,
    Footnote,
    GAME_COLUMNS,
    GameHeading,
    ProvisionalNote,
    Section,
    StatTable,
    Toggle,
    type StatRow,
} from '@/components/statLines';
import { formatValue, NO_FIGURE, type PlayerGame, type PlayerPage, type StatRole } from '@/domain';
import { t } from '@/locales';
import { useAppTheme } from '@/styles';
import RowLink from './RowLink';

const GAMES_AT_FIRST = 5;
/** His rate after the game comes after this many of the game's own columns. */
const BEFORE_THE_RATE = { batting: 4, pitching: 5 };

interface GameLogProps {
    page: PlayerPage;
    role: StatRole;
    games: PlayerGame[];
}

/** His games of the chosen season, the latest first. Each opens its box score. */
export default function GameLog({ page, role, games }: GameLogProps): ReactElement {
    const { accent } = useAppTheme().palette;
    const [showsAll, setShowsAll] = useState(false);
    const shown = games.slice(showsAll ? 0 : -GAMES_AT_FIRST).reverse();
    const rate = role === 'batting' ? 'avg' : 'era';
    const [before, after] = [GAME_COLUMNS[role].slice(0, BEFORE_THE_RATE[role]), GAME_COLUMNS[role].slice(BEFORE_THE_RATE[role])];

    const rowOf = (game: PlayerGame): StatRow => ({
        key: `${game.gameId} ${game.teamId}`,
        heading: (
            <RowLink
                testID="player-game"
                onPress={() => router.push({ pathname: '/game/[id]', params: { id: game.gameId, tab: 'box' } })}
            >
                <GameHeading
                    date={game.date}
                    opponent={page.teams.find(({ id }) => id === game.opponentId)}
                    counts={game.values}
                    isAway={!game.isHome}
                    color={accent}
                />
            </RowLink>
        ),
        cells: [
            ...cellsOf(before, game),
            game.seasonRate === null ? NO_FIGURE : formatValue(rate, game.seasonRate),
            ...cellsOf(after, game),
        ],
    });

    const toggle = games.length > GAMES_AT_FIRST && (
        <Toggle isOpen={showsAll} onChange={setShowsAll}>
            {t(showsAll ? 'playerPage.games.fewer' : 'playerPage.games.all', { games: games.length })}
        </Toggle>
    );
    return (
        <Section title={t(`playerPage.games.${role}`)} aside={toggle} testID="game-log">
            <StatTable
                label={t(`playerPage.games.${role}`)}
                role={role}
                columns={[...before, rate, ...after]}
                keyColumn={role === 'batting' ? 'h' : 'ip'}
                lastEssential={rate}
                minHeadingWidth={role === 'batting' ? 104 : 124}
                rows={shown.map(rowOf)}
            />
            <Footnote>{t(`playerPage.games.key.${role}`)}</Footnote>
            <ProvisionalNote lines={shown} />
        </Section>
    );
}
