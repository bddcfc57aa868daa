import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Eyebrow, Icon, Label, Panel } from '@/components/common';
import { isUpcoming, type Game, type Weather } from '@/domain';
import { dates, names, statusText, t, weatherText } from '@/locales';
import { space, useAppTheme } from '@/styles';
import { dayAndParkText, eventText } from './whenAndWhere';

/** When and where a game is, or was to be. */
export default function TimeAndPlace({ game, weather }: { game: Game; weather?: Weather }): ReactElement {
    const { colors } = useAppTheme();
    const { status, startTime } = game;
    const event = eventText(game);
    const reason = names.wording(game.stoppage);
    const isOff = status === 'postponed' || status === 'cancelled';
    return (
        <Panel testID="time-and-place" style={styles.panel}>
            {event !== '' && <Eyebrow align="center">{event}</Eyebrow>}
            {isOff && (
                <>
                    <Icon name="calendar" size={40} color={colors.outline} />
                    <Label size={16} weight="semibold" align="center">
                        {t(`live.calledOff.${status}`, { status: statusText(game) })}
                    </Label>
                    {reason !== '' && reason !== statusText(game) && <Label align="center">{reason}</Label>}
                </>
            )}
            {isUpcoming(game) && (
                <Label size={28} weight="bold">
                    {game.stoppage ? t('game.startDelayed') : dates.time(startTime)}
                </Label>
            )}
            {isUpcoming(game) && game.stoppage && startTime && (
                <Label muted>{t('live.wasToStart', { time: dates.time(startTime) })}</Label>
            )}
            <Label muted align="center">
                {dayAndParkText(game)}
            </Label>
            {weatherText(weather) !== '' && (
                <Label size={13} muted align="center">
                    {weatherText(weather)}
                </Label>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { alignItems: 'center', gap: space.xs, paddingVertical: space.xl },
});
