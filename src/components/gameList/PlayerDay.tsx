import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatText } from '@/components/live';
import type { Game, JapanesePlayer } from '@/domain';
import { t } from '@/locales';
import Footnote from '../common/Footnote';
import type { CardData } from './cardData';
import { DECISIONS, homeRunsOf } from './cardText';

interface PlayerDayProps {
    card: CardData;
    player: JapanesePlayer;
    muted?: boolean;
}

function whyNoFigures({ batting = {}, pitching }: JapanesePlayer, game: Game): 'starter' | 'noAtBat' | 'inLineup' | undefined {
    if (pitching) return pitching.outs === undefined ? 'starter' : undefined;
    if (batting.ab || batting.rbi || batting.bb || batting.sb) return undefined;
    return game.status === 'final' && batting.ab === 0 ? 'noAtBat' : 'inLineup';
}

/** A line for each role that he has in the game: "7.0 IP · 1 H · 9 K · 2 BB · 0 R", "2-for-4 · 1 HR". */
export default function PlayerDay({ card, player, muted }: PlayerDayProps): ReactElement {
    const { playerId, batting, pitching } = player;
    const decision = DECISIONS.find((each) => card.game.decisions?.[each] === playerId);
    const homeRun = homeRunsOf(card).findLast((each) => each.playerId === playerId)?.ofSeason;
    const reason = whyNoFigures(player, card.game);
    return (
        <View style={styles.lines}>
            {reason && <Footnote>{t(`gameList.day.${reason}`)}</Footnote>}
            <StatText
                line="outing"
                figures={{ values: pitching ?? {} }}
                note={decision && t(`gameList.day.decision.${decision}`)}
                muted={muted}
            />
            <StatText
                line="day"
                figures={{ values: batting ?? {} }}
                note={homeRun && t('gameList.day.homeRun', homeRun)}
                muted={muted}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    lines: { flexShrink: 1 },
});
