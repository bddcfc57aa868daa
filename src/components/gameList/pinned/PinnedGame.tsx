import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label, LineScore, Notice, Tag, Tappable } from '@/components/common';
import { recordText } from '@/components/standings';
import {
    isCalledOff,
    isUnderWay,
    isUpcoming,
    otherSide,
    outcomeFor,
    sideOfTeam,
    SIDES,
    type Side,
    teamIdOf,
    type Team,
    type TeamSummary,
} from '@/domain';
import { usePlayText } from '@/hooks';
import { names, t } from '@/locales';
import { space } from '@/styles';
import { openGame, teamListed, type CardData } from '../cardData';
import CardLine, { Mention, MentionGroup } from '../CardLine';
import { homeRunNumber, homeRunsOf } from '../cardText';
import GameLabel from '../GameLabel';
import NamedMoment from '../NamedMoment';
import PeopleLine from '../PeopleLine';
import StackedTeams from '../StackedTeams';
import StartingNine from './StartingNine';

const VERDICT_TONES = { win: 'success', loss: 'neutral', tie: 'neutral' } as const;

interface PinnedGameProps {
    club: Team;
    card: CardData;
    summary?: TeamSummary;
    width: number;
}

function LastScoringPlay({ card }: Pick<PinnedGameProps, 'card'>): ReactElement | null {
    const { describeEntry } = usePlayText(card.players);
    const play = card.game.lastScoringPlay;
    if (!play) return null;
    return (
        <CardLine isRuled style={styles.sentence}>
            <Tag tone="hit">{t(`common.inning.${play.half}`, { inning: play.inning })}</Tag>
            <Label size={13} style={styles.play}>
                {describeEntry(play)}
            </Label>
        </CardLine>
    );
}

function HomeRunLine({ card }: Pick<PinnedGameProps, 'card'>): ReactElement | null {
    const homeRuns = homeRunsOf(card);
    if (homeRuns.length === 0) return null;
    const renderSide = (side: Side): ReactElement | undefined => {
        const [team, ours] = [teamListed(card, side), homeRuns.filter((homeRun) => homeRun.side === side)];
        if (!team || ours.length === 0) return undefined;
        const lead = t('gameList.pinned.homeRuns', { team: names.team(team) });
        return (
            <MentionGroup key={side}>
                {ours.map((homeRun, index) => (
                    <Mention key={index} lead={index === 0 ? lead : undefined} name={homeRun.name} tail={homeRunNumber(homeRun)} />
                ))}
            </MentionGroup>
        );
    };
    return <CardLine isRuled>{SIDES.map(renderSide)}</CardLine>;
}

/** The pinned card's face for each state of the day's game. */
export default function PinnedGame({ club, card, summary, width }: PinnedGameProps): ReactElement {
    const { game, teams } = card;
    const side = sideOfTeam(game, club.id) ?? 'home';
    const outcome = outcomeFor(game, side);
    const series = summary?.series.find(({ opponentId }) => opponentId === teamIdOf(game, otherSide(side)));
    const hasInnings = !isCalledOff(game) && game.lineScore.away.innings.length > 0;
    const handleOpen = (): void => openGame(game);

    // The whole face takes a tap, but only its head is a button, so that a screen reader can step through the rest.
    return (
        <Tappable
            testID={`game-${game.id}`}
            role="none"
            accessible={false}
            tabIndex={-1}
            onPress={handleOpen}
            style={styles.growing}
        >
            <Tappable onPress={handleOpen} style={styles.growing}>
                <GameLabel card={card} />
                <StackedTeams
                    card={card}
                    width={width}
                    isPinned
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
            {game.moments.length > 0 && (
                <CardLine style={styles.moments}>
                    {game.moments.map((moment) => (
                        <NamedMoment key={moment.kind + moment.side + moment.playerId} card={card} moment={moment} />
                    ))}
                </CardLine>
            )}
            <PeopleLine card={card} isPinned />
            {isUpcoming(game) && game.phase !== 'exhibition' && series && (
                <CardLine isRuled>
                    <Mention lead={t('gameList.pinned.series')} name={recordText(series)} />
                </CardLine>
            )}
            {isUpcoming(game) && <StartingNine card={card} side={side} />}
            {isUnderWay(game) && <LastScoringPlay card={card} />}
            <HomeRunLine card={card} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    // On a tablet the card is as tall as the table beside it.
    growing: { flexGrow: 1, justifyContent: 'center' },
    block: { marginTop: space.md },
    innings: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'stretch', marginTop: space.sm },
    moments: { justifyContent: 'flex-start' },
    sentence: { flexWrap: 'nowrap', alignItems: 'flex-start', columnGap: space.md },
    play: { flex: 1 },
});
