import { router } from 'expo-router';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { cellsOf, GameHeading, ProvisionalNote, Section, StatTable, Toggle, type StatRow } from '@/components/statLines';
import { formatValue, NO_FIGURE, type PlayerGame, type PlayerPage, type StatRole } from '@/domain';
import { t } from '@/locales';
import { useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import RowLink from './RowLink';

const GAMES_AT_FIRST = 5;
const GAMES_IN_SIGHT = 20;
/** On either side of his rate after the game, and its result. */
const COLUMNS = {
    batting: { before: ['ab', 'h', 'hr', 'rbi'], after: ['bb', 'so', 'r', 'sb'] },
    pitching: { before: ['ip', 'er', 'so'], after: ['pitches', 'h', 'r', 'bb', 'hr'] },
} as const;

const resultOf = ({ outcome, runsFor, runsAgainst }: PlayerGame): string =>
    outcome ? t(`playerPage.games.result.${outcome}`, { score: `${runsFor}–${runsAgainst}` }) : NO_FIGURE;

interface GameLogProps {
    page: PlayerPage;
    role: StatRole;
    games: PlayerGame[];
}

/** His games of the chosen season, the latest first. Each opens its box score. */
export default function GameLog({ page, role, games }: GameLogProps): ReactElement {
    const { accent } = useAppTheme().palette;
    const [showsAll, setShowsAll] = useState(false);
    // A whole season is slow to draw, so a screenful of it comes first.
    const gamesWhenOpen = useDeferredValue(showsAll) ? games.length : GAMES_IN_SIGHT;
    const shown = games.slice(showsAll ? -gamesWhenOpen : -GAMES_AT_FIRST).reverse();
    const rate = role === 'batting' ? 'avg' : 'era';
    const { before, after } = COLUMNS[role];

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
            resultOf(game),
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
                columns={[...before, rate, 'result', ...after]}
                keyColumn={role === 'batting' ? 'h' : 'ip'}
                lastEssential={rate}
                minHeadingWidth={role === 'batting' ? 104 : 120}
                rows={shown.map(rowOf)}
            />
            <Footnote>{t(`playerPage.games.key.${role}`)}</Footnote>
            <ProvisionalNote lines={shown} />
        </Section>
    );
}
