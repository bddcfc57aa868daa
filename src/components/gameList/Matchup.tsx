import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Tag } from '@/components/common';
import { dates, names, t } from '@/locales';
import { space, useAppTheme } from '@/styles';
import type { CardData } from './cardData';
import GameProgress from './GameProgress';
import TeamRow from './TeamRow';

interface MatchupProps {
    card: CardData;
    hasLamps?: boolean;
    /** Goes above the game's state. */
    verdict?: ReactNode;
}

/** The head of every card: the occasion, the two teams with their runs, and how the game stands. */
export default function Matchup({ card, hasLamps, verdict }: MatchupProps): ReactElement {
    const { colors } = useAppTheme();
    const { game, date } = card;
    const occasion = [
        names.wording(game.tournament),
        names.wording(game.round),
        game.gameNumber !== null && t('gameList.gameNumber', { number: game.gameNumber }),
        game.date !== date && t('gameList.begunOn', { day: dates.shortDay(game.date) }),
        game.isReplay && t('gameList.replay'),
    ].filter(Boolean);
    return (
        <>
            {occasion.length > 0 && (
                <Label size={12} weight="medium" muted style={styles.occasion}>
                    {occasion.join(' · ')}
                </Label>
            )}
            <View style={styles.matchup}>
                <View style={styles.teams}>
                    {names.sides.map((side) => (
                        <TeamRow key={side} card={card} side={side} />
                    ))}
                </View>
                <View style={[styles.state, { borderLeftColor: colors.outlineVariant }]}>
                    {game.isFarm && <Tag>{t('common.farm')}</Tag>}
                    {verdict}
                    <GameProgress game={game} hasLamps={hasLamps} />
                </View>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    occasion: { marginBottom: space.sm },
    matchup: { flexDirection: 'row', gap: space.lg },
    teams: { flex: 1, gap: 2, justifyContent: 'center' },
    state: {
        width: '32%',
        minWidth: 104,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
        borderLeftWidth: 1,
        paddingLeft: space.sm,
    },
});
