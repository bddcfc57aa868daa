import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bases, CountLamps, Label, StatusTag } from '@/components/common';
import { isCalledOff, isUnderWay, isUpcoming, type Game } from '@/domain';
import { dates, names, t } from '@/locales';
import { space, useAppTheme } from '@/styles';

interface GameProgressProps {
    game: Game;
    /** Lamps for the whole count, in place of the outs in words. */
    hasLamps?: boolean;
}

function Start({ game }: GameProgressProps): ReactElement {
    const park = names.wording(game.park);
    // The list's day is Japan's, and abroad the start can fall on another.
    const otherDay = game.startTime && !dayjs(game.startTime).isSame(game.date, 'day') && dates.shortDay(game.startTime);
    return (
        <>
            <Label size={17} weight="bold">
                {dates.time(game.startTime)}
            </Label>
            {Boolean(otherDay || park) && (
                <Label size={12} muted align="center" numberOfLines={2}>
                    {[otherDay, park].filter(Boolean).join(' · ')}
                </Label>
            )}
            {game.status === 'lineup_set' && <StatusTag game={game} />}
        </>
    );
}

function Progress({ game, hasLamps }: GameProgressProps): ReactElement {
    const { palette } = useAppTheme();
    const { inning, half, balls, strikes, outs } = game;
    if (inning === null || half === null) return <StatusTag game={game} />;
    const isLive = game.status === 'live';
    const tail = hasLamps ? '' : ` · ${t('gameList.outs', { outs })}`;
    return (
        <>
            <View style={styles.graphics}>
                {hasLamps && <CountLamps balls={balls} strikes={strikes} outs={outs} />}
                <Bases runners={game.runners} size={hasLamps ? 42 : 36} />
            </View>
            <Label
                size={12}
                weight="bold"
                muted
                color={isLive ? palette.live : undefined}
                align="center"
                accessibilityLabel={t(`common.inning.${half}`, { inning }) + tail}
            >
                {t(`common.inningShort.${half}`, { inning }) + tail}
            </Label>
            {!isLive && <StatusTag game={game} />}
        </>
    );
}

function Ending({ game }: GameProgressProps): ReactElement {
    return (
        <>
            <Label weight="bold" align="center">
                {t(game.isCalled ? 'common.status.called' : 'common.status.final')}
            </Label>
            {game.inning !== null && game.inning !== game.scheduledInnings && (
                <Label size={12} muted>
                    {t('gameList.finalAfter', { innings: game.inning })}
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
