import { useState, type ReactElement } from 'react';
import { PlayerName } from '@/components/players';
import { HistoryNote, Section, situationsOf, SplitTable, Subheading, Toggle, type Split } from '@/components/statLines';
import { isMeaningful, playerIn, splitOpponentOf, sumFigures, type ScoredGame, type StatRole } from '@/domain';
import { useStatLines } from '@/hooks';
import { names, t } from '@/locales';
import Footnote from '../common/Footnote';
import { opponentOf, splitsInForce, type Matchup } from './matchups';

const OPPONENTS_AT_FIRST = 1;

interface SplitsProps {
    scored: ScoredGame;
    matchup: Matchup;
    role: StatRole;
}

export default function Splits({ scored, matchup, role }: SplitsProps): ReactElement {
    const [showsAll, setShowsAll] = useState(false);
    const { status, linesOf } = useStatLines(scored, 'split');
    const lines = linesOf(matchup[role]);
    const inForce = splitsInForce(scored, matchup, role);
    const mark = t(matchup.isNow ? 'data.splits.mark.now' : 'data.splits.mark.other');

    const marked = (split: Split): Split => ({ ...split, mark: inForce.includes(split.key) ? mark : undefined });

    const byRunners = lines.filter(({ key }) => key.startsWith(`${role}:runners:`));
    const all = { ...sumFigures(byRunners), partial: byRunners[0]?.partial };
    const situationLine = !all.partial || isMeaningful(all) ? byRunners.find(({ values }) => values.pa) : undefined;
    const lacksPlays = all.partial?.games === 0;

    const today = opponentOf(scored, matchup, role);
    const opponents = lines
        .flatMap((line) => {
            const opponent = splitOpponentOf(line);
            return opponent && line.key.startsWith(role) && line.values.g ? { ...line, opponent } : [];
        })
        .sort((a, b) => Number(b.opponent.id === today) - Number(a.opponent.id === today) || (b.values.g ?? 0) - (a.values.g ?? 0));
    const hasMetToday = opponents[0]?.opponent.id === today;
    const restOnSameGames = situationLine && opponents[0] && opponents[0].partial?.games === situationLine.partial?.games;
    const shown = opponents.slice(0, showsAll ? undefined : OPPONENTS_AT_FIRST);

    return (
        <Section
            title={t(`data.splits.${role}`)}
            aside={<PlayerName player={playerIn(scored, matchup[role])} role={role} standalone />}
            testID={`splits-${role}`}
        >
            {situationLine && (
                <SplitTable
                    label={t(`data.splits.${role}`)}
                    role={role}
                    basis="plays"
                    splits={[...situationsOf(role, 'hand', lines), ...situationsOf(role, 'runners', lines)].map(marked)}
                />
            )}
            {!restOnSameGames && (
                <HistoryNote
                    status={status}
                    line={situationLine}
                    whenEmpty={lacksPlays ? t('data.splits.noPlays') : all.values.pa ? t('figures.tooFew') : undefined}
                />
            )}
            {opponents.length > 0 && (
                <>
                    <Subheading>{t('data.splits.opponents')}</Subheading>
                    <SplitTable
                        label={t('data.splits.opponents')}
                        role={role}
                        basis="games"
                        splits={shown.map((line) => marked({ key: line.key, name: names.team(line.opponent), line }))}
                    />
                    {!hasMetToday && <Footnote>{t('data.splits.newOpponent')}</Footnote>}
                    <HistoryNote status={status} line={opponents[0]} />
                </>
            )}
            {opponents.length > OPPONENTS_AT_FIRST && (
                <Toggle isOpen={showsAll} onChange={setShowsAll}>
                    {t(showsAll ? 'data.splits.fewerOpponents' : 'data.splits.allOpponents', { teams: opponents.length })}
                </Toggle>
            )}
        </Section>
    );
}
