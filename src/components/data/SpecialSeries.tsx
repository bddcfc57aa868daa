import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayerName, RegularSeasonBrief } from '@/components/players';
import { FigureTiles, HistoryNote, ProvisionalNote, Section } from '@/components/statLines';
import { playerIn, STAT_ROLES, type ScoredGame } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import type { Matchup } from './matchups';

const TILES = {
    batting: { lead: ['avg', 'hr', 'rbi', 'ops'], rest: ['g', 'ab', 'h', 'bb', 'so'] },
    pitching: { lead: ['era', 'record', 'ip', 'so'], rest: ['g', 'sv', 'h', 'bb', 'whip'] },
} as const;

interface SpecialSeriesProps {
    scored: ScoredGame;
    matchup: Matchup;
    phase: 'interleague' | 'postseason' | 'allstar';
}

export default function SpecialSeries({ scored, matchup, phase }: SpecialSeriesProps): ReactElement {
    const { status, lineOf } = useStatLines(scored, 'special');
    return (
        <Section title={t(`data.special.${phase}`)} testID="special-series">
            {STAT_ROLES.filter((role) => matchup[role]).map((role) => {
                const line = lineOf(matchup[role], `${role}:${phase}`);
                const played = line && Object.values(line.values).some(Boolean) ? line : undefined;
                return (
                    <Fragment key={role}>
                        <View style={styles.name}>
                            <PlayerName player={playerIn(scored, matchup[role])} role={role} standalone />
                        </View>
                        {played && <FigureTiles role={role} line={played} {...TILES[role]} />}
                        <ProvisionalNote lines={[played]} />
                        {line && <RegularSeasonBrief scored={scored} playerId={line.playerId} role={role} />}
                        <HistoryNote status={status} line={played} />
                    </Fragment>
                );
            })}
        </Section>
    );
}

const styles = StyleSheet.create({
    name: { zIndex: 1, flexDirection: 'row' },
});
