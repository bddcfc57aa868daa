import { useState, type ReactElement } from 'react';
import { HistoryNote, PillStrip, Section, situationsOf, SplitTable, type Split } from '@/components/statLines';
import { isMeaningful, sumFigures, type PlayerGame, type PlayerPage, type SeasonRow, type StatLine } from '@/domain';
import { dates, names, t } from '@/locales';
import { sumsBy } from './pageFigures';

const OF_PLAYS = ['hand', 'runners'] as const;
const OF_GAMES = ['month', 'opponent', 'ground'] as const;
type Kind = (typeof OF_PLAYS | typeof OF_GAMES)[number];

interface SeasonSplitsProps {
    page: PlayerPage;
    season: SeasonRow;
    games: PlayerGame[];
    /** His splits by hand and runners. */
    lines: StatLine[];
}

function splitsOfGames(kind: Kind, games: PlayerGame[], { teams }: PlayerPage): Split[] {
    if (kind === 'month')
        return sumsBy(games, ({ date }) => date.slice(0, 7)).map(([key, line]) => ({ key, name: dates.month(key), line }));
    if (kind === 'ground') {
        const homeFirst = [...games].sort((a, b) => Number(b.isHome) - Number(a.isHome));
        return sumsBy(homeFirst, ({ isHome }) => t(isHome ? 'playerPage.splits.home' : 'playerPage.splits.away')).map(
            ([name, line]) => ({ key: name, name, line })
        );
    }
    return sumsBy(games, ({ opponentId }) => opponentId)
        .sort(([, a], [, b]) => (b.values.g ?? 0) - (a.values.g ?? 0))
        .map(([key, line]) => {
            const team = teams.find(({ id }) => id === key);
            return { key, name: team ? names.team(team) : key, line };
        });
}

export default function SeasonSplits({ page, season, games, lines }: SeasonSplitsProps): ReactElement {
    const { role } = season;
    const linesBy = (kind: Kind): StatLine[] => lines.filter(({ key }) => key.includes(`:${kind}:`));
    const hasEnough = (kind: Kind): boolean => isMeaningful({ ...sumFigures(linesBy(kind)), partial: linesBy(kind)[0]?.partial });
    const [picked, setPicked] = useState<Kind>();
    const kinds = hasEnough('hand') ? ([...OF_PLAYS, ...OF_GAMES] as const) : ([...OF_GAMES, ...OF_PLAYS] as const);
    const kind = picked ?? kinds[0];
    const label = t(`playerPage.splits.${kind}`);
    const isPartial = season.partial ?? season.statedOn;
    return (
        <Section title={t('playerPage.splits.title')} testID="season-splits">
            <PillStrip
                label={t('playerPage.splits.title')}
                options={kinds.map((value) => ({ value, label: t(`playerPage.splits.${value}`) }))}
                value={kind}
                onChange={setPicked}
            />
            {kind === 'hand' || kind === 'runners' ? (
                <>
                    {hasEnough(kind) && (
                        <SplitTable key={kind} label={label} role={role} basis="plays" splits={situationsOf(role, kind, lines)} />
                    )}
                    <HistoryNote
                        status="ready"
                        line={hasEnough(kind) ? linesBy(kind)[0] : undefined}
                        whenEmpty={t(linesBy(kind).length > 0 ? 'figures.tooFew' : 'data.splits.noPlays')}
                    />
                </>
            ) : (
                <>
                    <SplitTable key={kind} label={label} role={role} basis="games" splits={splitsOfGames(kind, games, page)} />
                    <HistoryNote status="ready" line={{ partial: isPartial ? { games: games.length } : undefined }} />
                </>
            )}
        </Section>
    );
}
