import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { figureOf, isUpcoming, type Side } from '@/domain';
import { names, t } from '@/locales';
import { useAppTheme } from '@/styles';
import CardLine, { Mention } from './CardLine';
import { playerListed, type Listing } from './listing';

const DECISIONS = ['win', 'loss', 'save'] as const;

interface PeopleLineProps {
    listing: Listing;
}

function Starters({ listing }: PeopleLineProps): ReactElement | null {
    const { game, history } = listing;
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
                name={starterId ? names.player(playerListed(listing, starterId)) : t('common.timeUnknown')}
                tail={figures && t(wording, figures)}
            />
        );
    };
    return <CardLine>{names.sides.map(renderStarter)}</CardLine>;
}

function Duel({ listing }: PeopleLineProps): ReactElement | null {
    const { battingSide } = useAppTheme().palette;
    const { matchup } = listing.game;
    if (!matchup) return null;
    const batter = playerListed(listing, matchup.batterId);
    return (
        <CardLine>
            <Mention
                lead={t('gameList.pitcher')}
                name={names.player(playerListed(listing, matchup.pitcherId))}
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

function Decisions({ listing }: PeopleLineProps): ReactElement | null {
    const { decisions } = listing.game;
    if (!decisions?.win) return null;
    return (
        <CardLine style={styles.packed}>
            {DECISIONS.filter((decision) => decisions[decision]).map((decision) => (
                <Mention
                    key={decision}
                    lead={t(`gameList.decision.${decision}`)}
                    name={names.player(playerListed(listing, decisions[decision]))}
                />
            ))}
        </CardLine>
    );
}

/** Whoever matters now: the probable starters, the pitcher and the batter, or the pitchers of record. */
export default function PeopleLine({ listing }: PeopleLineProps): ReactElement {
    if (isUpcoming(listing.game)) return <Starters listing={listing} />;
    return listing.game.status === 'final' ? <Decisions listing={listing} /> : <Duel listing={listing} />;
}

const styles = StyleSheet.create({
    packed: { justifyContent: 'flex-start' },
});
