import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Tappable } from '@/components/common';
import { Section } from '@/components/statLines';
import { STAT_ROLES, type Participant, type ScoredGame, type StatRole } from '@/domain';
import { t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import MatchupPlayer from './MatchupPlayer';
import { withPick, type Matchup, type Picks } from './matchups';
import PlayerPicker from './PlayerPicker';

interface MatchupPanelProps {
    scored: ScoredGame;
    matchup: Matchup;
    picks: Picks | null;
    onChange: (picks: Picks | null) => void;
}

export default function MatchupPanel({ scored, matchup, picks, onChange }: MatchupPanelProps): ReactElement {
    const { accent } = useAppTheme().palette;
    const { phase } = scored.game;
    const [picking, setPicking] = useState<StatRole>();
    const handlePick = (role: StatRole, member: Participant): void => {
        onChange(withPick(picks, role, member));
        setPicking(undefined);
    };
    const follow = picks && scored.game.matchup && (
        <Tappable onPress={() => onChange(null)} style={styles.follow}>
            <Label size={13} weight="semibold" color={accent}>
                {t('data.follow')}
            </Label>
        </Tappable>
    );
    return (
        <Section title={t(matchup.isNow ? 'data.matchup.now' : 'data.matchup.other')} aside={follow} testID="data-matchup">
            <View style={styles.pair}>
                {STAT_ROLES.map((role) => (
                    <MatchupPlayer key={role} scored={scored} matchup={matchup} role={role} onChange={() => setPicking(role)} />
                ))}
            </View>
            {phase !== 'regular' && phase !== 'interleague' && (
                <Footnote>{t('data.span', { span: t(`figures.span.${phase}`) })}</Footnote>
            )}
            {picking && (
                <PlayerPicker
                    scored={scored}
                    role={picking}
                    matchup={matchup}
                    onPick={(member) => handlePick(picking, member)}
                    onClose={() => setPicking(undefined)}
                />
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
    follow: { minHeight: MIN_TARGET, justifyContent: 'center', marginVertical: -15 },
});
