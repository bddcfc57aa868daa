import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label, LineScore, Notice, Tag, Tappable } from '@/components/common';
import {
    isCalledOff,
    isUnderWay,
    isUpcoming,
    otherSide,
    outcomeFor,
    sideOfTeam,
    teamIdOf,
    type Team,
    type TeamSummary,
} from '@/domain';
import { usePlayText } from '@/hooks';
import { names, t } from '@/locales';
import { space } from '@/styles';
import { openGame, playerListed, type CardData } from '../cardData';
import CardLine, { Mention } from '../CardLine';
import Matchup from '../Matchup';
import PeopleLine from '../PeopleLine';
import StartingNine from './StartingNine';

const VERDICT_TONES = { win: 'success', loss: 'neutral', tie: 'neutral' } as const;

interface PinnedGameProps {
    club: Team;
    card: CardData;
    summary?: TeamSummary;
}

function LastScoringPlay({ card }: Pick<PinnedGameProps, 'card'>): ReactElement | null {
    const { describeEntry } = usePlayText(card.players);
    const play = card.game.lastScoringPlay;
    if (!play) return null;
    return (
        <CardLine style={styles.sentence}>
            <Tag tone="hit">{t(`common.inning.${play.half}`, { inning: play.inning })}</Tag>
            <Label size={13} style={styles.play}>
                {describeEntry(play)}
            </Label>
        </CardLine>
    );
}

function HomeRunLine({ card }: Pick<PinnedGameProps, 'card'>): ReactElement | null {
    const { game, teams } = card;
    if (game.homeRuns.length === 0) return null;
    return (
        <CardLine>
            {names.sides.map((side) => {
                const hitters = game.homeRuns
                    .filter((homeRun) => homeRun.side === side)
                    .map(({ playerId, inning }) => ({ name: names.player(playerListed(card, playerId)), inning }))
                    .map((homeRun) => (homeRun.inning ? t('gameList.pinned.homeRun', homeRun) : homeRun.name));
                const team = teams.find(({ id }) => id === teamIdOf(game, side));
                const lead = t('gameList.pinned.homeRuns', { team: team && names.team(team) });
                return hitters.length > 0 && <Mention key={side} lead={lead} name={hitters.join(', ')} />;
            })}
        </CardLine>
    );
}

/** The pinned card's face for each state of the day's game. */
export default function PinnedGame({ club, card, summary }: PinnedGameProps): ReactElement {
    const { game, teams } = card;
    const side = sideOfTeam(game, club.id) ?? 'home';
    const outcome = outcomeFor(game, side);
    const series = summary?.series.find(({ opponentId }) => opponentId === teamIdOf(game, otherSide(side)));
    const hasInnings = !isCalledOff(game) && game.lineScore.away.innings.length > 0;
    const handleOpen = (): void => openGame(game);

    // The whole face takes a tap, but only its head is a button, so that a screen reader can step through the rest.
    return (
        <Tappable testID={`game-${game.id}`} role="none" accessible={false} tabIndex={-1} onPress={handleOpen} style={styles.face}>
            <Tappable onPress={handleOpen}>
                <Matchup
                    card={card}
                    hasLamps
                    verdict={
                        outcome && (
                            <Tag tone={VERDICT_TONES[outcome]} size={13}>
                                {t(`common.outcome.${outcome}`)}
                            </Tag>
                        )
                    }
                />
            </Tappable>
            {game.stoppage && game.status !== 'live' && (
                <Notice icon="alert" style={styles.block}>
                    {names.wording(game.stoppage)}
                </Notice>
            )}
            {hasInnings && (
                <CardLine style={styles.innings}>
                    <LineScore game={game} teams={teams} />
                </CardLine>
            )}
            <PeopleLine card={card} />
            {isUpcoming(game) && series && (
                <CardLine>
                    <Mention lead={t('gameList.pinned.series')} name={t('gameList.record', { replace: series })} />
                </CardLine>
            )}
            {isUpcoming(game) && <StartingNine card={card} side={side} />}
            {isUnderWay(game) && <LastScoringPlay card={card} />}
            {game.status === 'final' && <HomeRunLine card={card} />}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    face: { flexGrow: 1 },
    block: { marginTop: space.md },
    innings: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch', borderTopWidth: 0, paddingTop: 0 },
    sentence: { flexWrap: 'nowrap', alignItems: 'flex-start', columnGap: space.md },
    play: { flex: 1 },
});
