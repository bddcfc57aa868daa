import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Label } from '@/components/common';
import { MenuRow, MenuSection } from '@/components/menu';
import { ballotOf, playerIn, teamOn, type ScoredGame } from '@/domain';
import { names, t } from '@/locales';
import { space, useAppTheme } from '@/styles';
import { dayText } from './dayText';

interface BallotProps {
    scored: ScoredGame;
    choice: string | null;
    onChoose: (playerId: string) => void;
}

export default function Ballot({ scored, choice, onChoose }: BallotProps): ReactElement {
    const { palette } = useAppTheme();
    return (
        <View role="radiogroup" aria-label={t('mvp.title')} style={styles.ballot}>
            <Label muted>{t('mvp.prompt')}</Label>
            {names.sides.map((side) => (
                <MenuSection key={side} title={names.fullTeam(teamOn(scored, side))}>
                    {ballotOf(scored, side).map((playerId) => (
                        <MenuRow
                            key={playerId}
                            role="radio"
                            aria-checked={playerId === choice}
                            title={names.fullPlayer(playerIn(scored, playerId))}
                            detail={dayText(scored, playerId)}
                            right={playerId === choice && <Icon name="check" color={palette.accent} />}
                            onPress={() => onChoose(playerId)}
                        />
                    ))}
                </MenuSection>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    ballot: { gap: space.xl },
});
