import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/common';
import { battingSide, figureOf, isUpcoming, otherSide, playerIn, SIDES, type Side } from '@/domain';
import { battersDayText, names, t } from '@/locales';
import { useAppTheme } from '@/styles';
import { type CardData } from './cardData';
import CardLine, { Mention, MentionGroup } from './CardLine';
import { DECISIONS, homeRunNumber, homeRunsOf } from './cardText';
import NamedMoment from './NamedMoment';

interface PeopleLineProps {
    card: CardData;
    /** Whether the teams above it are side by side. */
    isFacing?: boolean;
    /** The pinned card has lines of its own for moments and home runs. */
    isPinned?: boolean;
}

function Starters({ card, isFacing, isPinned }: PeopleLineProps): ReactElement | null {
    const { game, history } = card;
    if (!game.probableStarters.away && !game.probableStarters.home) return null;

    const renderStarter = (side: Side, lead?: string): ReactElement => {
        const starterId = game.probableStarters[side];
        const season = history?.starters.find(({ gameId, playerId }) => gameId === game.id && playerId === starterId)?.values;
        const figures = season?.outs
            ? { w: figureOf('w', season), l: figureOf('l', season), era: figureOf('era', season) }
            : undefined;
        // Some sources name no winning or losing pitcher.
        const wording = season?.w === undefined ? 'gameList.starterEra' : 'gameList.starterSeason';
        return (
            <Mention
                lead={lead}
                name={starterId ? names.player(playerIn(card, starterId)) : t('common.timeUnknown')}
                tail={figures && t(wording, figures)}
            />
        );
    };
    const [first, second] = isFacing ? names.sides : SIDES;
    return (
        <CardLine isRuled={isPinned}>
            {renderStarter(first, isFacing ? undefined : t('gameList.probable'))}
            {isFacing && (
                <Label size={11} muted>
                    {t('gameList.probable')}
                </Label>
            )}
            {renderStarter(second)}
        </CardLine>
    );
}

function Duel({ card, isFacing, isPinned }: PeopleLineProps): ReactElement | null {
    const { palette } = useAppTheme();
    const { game } = card;
    const { matchup } = game;
    const moment = isPinned ? undefined : game.moments[0];
    if (!matchup && !moment) return null;

    const batter = playerIn(card, matchup?.batterId);
    // A moment's tag replaces the pitcher or the batter, whichever it concerns less.
    const isBattersMoment = moment?.kind === 'walk_off_chance' || moment?.kind === 'cycle';
    const atBat = battingSide(game.half ?? 'top');
    // Each man stands under his own team.
    const startsAtRight = isFacing && (isBattersMoment ? atBat : otherSide(atBat)) === names.sides[1];
    return (
        <CardLine isRuled={isPinned} style={startsAtRight && styles.mirrored}>
            {matchup && !isBattersMoment && (
                <Mention
                    lead={t('gameList.pitcher')}
                    name={names.player(playerIn(card, matchup.pitcherId))}
                    tail={t('gameList.pitches', { count: matchup.pitchCount })}
                />
            )}
            {matchup && (!moment || isBattersMoment) && (
                <Mention
                    lead={t('gameList.batter')}
                    name={names.player(batter)}
                    color={batter?.bats ? palette.battingSide[batter.bats] : undefined}
                    tail={battersDayText({ pa: matchup.batterAppearances, ab: matchup.batterAtBats, h: matchup.batterHits })}
                />
            )}
            {moment && <NamedMoment card={card} moment={moment} />}
        </CardLine>
    );
}

function Decisions({ card, isPinned }: PeopleLineProps): ReactElement | null {
    const { game } = card;
    const decided = DECISIONS.filter((decision) => game.decisions?.[decision]);
    const moment = isPinned ? undefined : game.moments[0];
    const [homeRun, ...more] = isPinned || moment ? [] : homeRunsOf(card);
    if (decided.length === 0 && !moment && !homeRun) return null;
    return (
        <CardLine isRuled={isPinned}>
            <MentionGroup>
                {decided.map((decision) => (
                    <Mention
                        key={decision}
                        lead={t(`gameList.decision.${decision}`)}
                        name={names.player(playerIn(card, game.decisions?.[decision]))}
                    />
                ))}
            </MentionGroup>
            {moment && <NamedMoment card={card} moment={moment} />}
            {homeRun && (
                <Mention
                    lead={t('gameList.homeRun')}
                    name={homeRun.name}
                    tail={[homeRunNumber(homeRun), more.length > 0 && t('gameList.moreHomeRuns', { more: more.length })]
                        .filter(Boolean)
                        .join(' ')}
                />
            )}
        </CardLine>
    );
}

/** Whoever matters now: the probable starters, the pitcher and the batter, or the pitchers of record. */
export default function PeopleLine(props: PeopleLineProps): ReactElement {
    if (isUpcoming(props.card.game)) return <Starters {...props} />;
    return props.card.game.status === 'final' ? <Decisions {...props} /> : <Duel {...props} />;
}

const styles = StyleSheet.create({
    mirrored: { flexDirection: 'row-reverse' },
});
