import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, Tappable } from '@/components/common';
import { PlayerName } from '@/components/players';
import { cellsOf, Footnote, HistoryNote, Section, StatTable, type StatRow } from '@/components/statLines';
import {
    BATTING_COUNTS,
    HANDS,
    playerIn,
    RUNNER_SITUATIONS,
    zeroCounts,
    splitOpponentOf,
    type Counts,
    type FigureName,
    type ScoredGame,
    type StatRole,
} from '@/domain';
import { useStatLines } from '@/hooks';
import { names, t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
import { opponentOf, splitsInForce, type Matchup } from './matchups';
import SplitHeading from './SplitHeading';

const BATTING = ['avg', 'ab', 'h', 'hr', 'rbi', 'ops', 'bb', 'so'] as const;
/** A pitcher's splits by hand and runners are what the batters did against him. */
const SITUATION_COLUMNS = { batting: BATTING, pitching: ['avg', 'ab', 'h', 'hr', 'so', 'ops', 'bb'] } as const;
const OPPONENT_COLUMNS = { batting: BATTING, pitching: ['era', 'g', 'record', 'ip', 'so', 'bb', 'whip'] } as const;

const OPPONENTS_AT_FIRST = 1;
/** Among a player's splits, one with no line is one that he has never been in. */
const NEVER = zeroCounts(BATTING_COUNTS);

interface SplitsProps {
    scored: ScoredGame;
    matchup: Matchup;
    role: StatRole;
}

export default function Splits({ scored, matchup, role }: SplitsProps): ReactElement {
    const { accent } = useAppTheme().palette;
    const [showsAll, setShowsAll] = useState(false);
    const { status, linesOf } = useStatLines(scored, 'split');
    const lines = linesOf(matchup[role]);
    const inForce = splitsInForce(scored, matchup, role);
    const mark = t(matchup.isNow ? 'data.splits.mark.now' : 'data.splits.mark.other');

    const rowOf = (columns: readonly FigureName[], key: string, name: string, counts: Counts | undefined): StatRow => ({
        key,
        heading: <SplitHeading name={name} mark={inForce.includes(key) ? mark : undefined} />,
        cells: cellsOf(columns, counts),
        look: inForce.includes(key) ? 'marked' : undefined,
    });

    const situations = [
        ...HANDS.map((hand) => ({ key: `${role}:hand:${hand}`, name: t(`data.splits.hand.${hand}`) })),
        ...RUNNER_SITUATIONS.map((runners) => ({ key: `${role}:runners:${runners}`, name: t(`data.splits.runners.${runners}`) })),
    ].map((split) => ({ ...split, line: lines.find(({ key }) => key === split.key) }));
    const situationLine = situations.findLast(({ line }) => line?.values.pa)?.line;
    const lacksPlays = situations.some(({ line }) => line?.partial?.games === 0);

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
                <StatTable
                    label={t(`data.splits.${role}`)}
                    role={role}
                    columns={SITUATION_COLUMNS[role]}
                    keyColumn="avg"
                    rows={situations.map(({ key, name, line }) => rowOf(SITUATION_COLUMNS[role], key, name, line?.values ?? NEVER))}
                    minHeadingWidth={136}
                />
            )}
            {!restOnSameGames && (
                <HistoryNote status={status} line={situationLine} whenEmpty={lacksPlays ? t('data.splits.noPlays') : undefined} />
            )}
            {opponents.length > 0 && (
                <>
                    <View style={styles.subheading}>
                        <Label role="heading" aria-level={3} size={13} weight="bold">
                            {t('data.splits.opponents')}
                        </Label>
                    </View>
                    <StatTable
                        label={t('data.splits.opponents')}
                        role={role}
                        columns={OPPONENT_COLUMNS[role]}
                        keyColumn={OPPONENT_COLUMNS[role][0]}
                        rows={shown.map(({ key, opponent, values }) =>
                            rowOf(OPPONENT_COLUMNS[role], key, names.team(opponent), values)
                        )}
                        minHeadingWidth={136}
                    />
                    {!hasMetToday && <Footnote>{t('data.splits.newOpponent')}</Footnote>}
                    <HistoryNote status={status} line={opponents[0]} />
                </>
            )}
            {opponents.length > OPPONENTS_AT_FIRST && (
                <Tappable aria-expanded={showsAll} onPress={() => setShowsAll(!showsAll)} style={styles.toggle}>
                    <Label size={13} weight="semibold" color={accent}>
                        {t(showsAll ? 'data.splits.fewerOpponents' : 'data.splits.allOpponents', { teams: opponents.length })}
                    </Label>
                    <Icon name={showsAll ? 'chevronUp' : 'chevronDown'} size={16} color={accent} />
                </Tappable>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    subheading: { zIndex: 1, alignSelf: 'flex-start', marginTop: space.sm },
    toggle: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: MIN_TARGET,
        marginVertical: -space.md,
    },
});
