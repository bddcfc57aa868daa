import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bases, CountLamps, Label, StatusTag, Tag } from '@/components/common';
import { isCalledOff, isUnderWay, isUpcoming, type Game } from '@/domain';
import { dates, names, t } from '@/locales';
import { space, useAppTheme } from '@/styles';

const OUTS = ['none', 'one', 'two'] as const;

interface GameProgressProps {
    game: Game;
    /** Lamps for the whole count, in place of the outs in words. */
    hasLamps?: boolean;
}

function Start({ game }: GameProgressProps): ReactElement {
    const park = names.wording(game.park);
    return (
        <>
            <Label size={16} weight="bold" align="center" muted={game.stoppage !== null}>
                {dates.start(game)}
            </Label>
            {game.stoppage ? (
                <Tag tone="warning">{t('game.startDelayed')}</Tag>
            ) : game.status === 'lineup_set' ? (
                <StatusTag game={game} />
            ) : (
                park !== '' && (
                    // A name with no space would break in the middle.
                    <Label size={11} muted align="center" numberOfLines={park.includes(' ') ? 2 : 1}>
                        {park}
                    </Label>
                )
            )}
        </>
    );
}

function Progress({ game, hasLamps }: GameProgressProps): ReactElement {
    const { palette } = useAppTheme();
    const { inning, half, balls, strikes, outs } = game;
    if (inning === null || half === null) return <StatusTag game={game} />;
    const isLive = game.status === 'live';
    // Of a game that is scored by runs alone, the count, the outs and the runners are unknown.
    const hasSituation = game.coverage === 'pitches';
    const tail = hasSituation ? ` ${t(`gameList.outs.${OUTS[outs] ?? 'none'}`)}` : '';
    return (
        <>
            {hasSituation && (isLive || hasLamps) && (
                <View style={styles.graphics}>
                    {hasLamps && <CountLamps balls={balls} strikes={strikes} outs={outs} />}
                    <Bases runners={game.runners} size={hasLamps ? 42 : 30} />
                </View>
            )}
            {(!isLive || !hasSituation) && <StatusTag game={game} />}
            <Label
                size={hasLamps ? 12 : 11}
                weight="bold"
                muted
                color={isLive ? palette.live : undefined}
                align="center"
                accessibilityLabel={t(`common.inning.${half}`, { inning }) + tail}
            >
                {t(`common.inningShort.${half}`, { inning }) + tail}
            </Label>
        </>
    );
}

function Ending({ game: { isCalled, inning, scheduledInnings } }: GameProgressProps): ReactElement {
    return (
        <>
            <Label size={12} weight="bold" align="center">
                {t(isCalled ? 'common.status.called' : 'common.status.final')}
            </Label>
            {inning !== null && inning !== scheduledInnings && (
                <Label size={11} muted>
                    {t(inning > scheduledInnings ? 'gameList.extraInnings' : 'gameList.innings', { count: inning })}
                </Label>
            )}
        </>
    );
}

export default function GameProgress({ game, hasLamps }: GameProgressProps): ReactElement {
    if (isUpcoming(game)) return <Start game={game} />;
    if (isUnderWay(game)) return <Progress game={game} hasLamps={hasLamps} />;
    return isCalledOff(game) ? <StatusTag game={game} /> : <Ending game={game} />;
}

const styles = StyleSheet.create({
    graphics: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
