import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { figureOf, isUpcoming, type Side } from '@/domain';
import { names, t } from '@/locales';
import { useAppTheme } from '@/styles';
import { playerListed, type CardData } from './cardData';
import CardLine, { Mention } from './CardLine';

const DECISIONS = ['win', 'loss', 'save'] as const;

interface PeopleLineProps {
    card: CardData;
}

function Starters({ card }: PeopleLineProps): ReactElement | null {
    const { game, history } = card;
    if (!game.probableStarters.away && !game.probableStarters.home) return null;

    const renderStarter = (side: Side, index: number): ReactElement => {
        const starterId = game.probableStarters[side];
        const season = history?.starters.find(({ gameId, playerId }) => gameId === game.id && playerId === starterId)?.values;
        const figures = season?.outs
            ? { w: figureOf('w', season), l: figureOf('l', season), era: figureOf('era', season) }
            : undefined;
        // Some sources name no winning or losing pitcher.
        const wording = season?.w === undefined ? 'gameList.starterEra' : 'gameList.starterSeason';
        return (
            <Mention
                key={side}
                lead={index === 0 ? t('gameList.probable') : undefined}
                name={starterId ? names.player(playerListed(card, starterId)) : t('common.timeUnknown')}
                tail={figures && t(wording, figures)}
            />
        );
    };
    return <CardLine>{names.sides.map(renderStarter)}</CardLine>;
}

function Duel({ card }: PeopleLineProps): ReactElement | null {
    const { battingSide } = useAppTheme().palette;
    const { matchup } = card.game;
    if (!matchup) return null;
    const batter = playerListed(card, matchup.batterId);
    return (
        <CardLine>
            <Mention
                lead={t('gameList.pitcher')}
                name={names.player(playerListed(card, matchup.pitcherId))}
                tail={t('gameList.pitches', { count: matchup.pitchCount })}
            />
            <Mention
                lead={t('gameList.batter')}
                name={names.player(batter)}
                color={batter?.bats ? battingSide[batter.bats] : undefined}
                tail={t('gameList.batterToday', { hits: matchup.batterHits, atBats: matchup.batterAtBats })}
            />
        </CardLine>
    );
}

function Decisions({ card }: PeopleLineProps): ReactElement | null {
    const { decisions } = card.game;
    if (!decisions?.win) return null;
    return (
        <CardLine style={styles.packed}>
            {DECISIONS.filter((decision) => decisions[decision]).map((decision) => (
                <Mention
                    key={decision}
                    lead={t(`gameList.decision.${decision}`)}
                    name={names.player(playerListed(card, decisions[decision]))}
                />
            ))}
        </CardLine>
    );
}

/** Whoever matters now: the probable starters, the pitcher and the batter, or the pitchers of record. */
export default function PeopleLine({ card }: PeopleLineProps): ReactElement {
    if (isUpcoming(card.game)) return <Starters card={card} />;
    return card.game.status === 'final' ? <Decisions card={card} /> : <Duel card={card} />;
}

const styles = StyleSheet.create({
    packed: { justifyContent: 'flex-start' },
});
