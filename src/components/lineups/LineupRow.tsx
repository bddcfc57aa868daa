import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label, Tag } from '@/components/common';
import { PlayerName } from '@/components/players';
import { NO_FIGURE, type LineupEntry, type Player } from '@/domain';
import { positionsText, t } from '@/locales';
import { space, TAP_ROW, useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import type { LineupList, Standing } from './lineupGroups';

/** Fixed, so that the names line up: one who has played several positions has them on two lines. */
const POSITION_WIDTH = 28;
const REGULAR_WIDTH = 36;

interface LineupRowProps {
    entry: LineupEntry;
    player: Player | undefined;
    /** His average, or a pitcher's ERA. */
    figure: string;
    /** The same for the regular season, beside a postseason's. */
    regularFigure?: string;
    list: LineupList;
    standing?: Standing;
}

function LineupRow({ entry, player, figure, regularFigure, list, standing }: LineupRowProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const isAtBat = standing === 'atBat';
    const isReplaced = list !== 'bench' && entry.state === 'replaced';
    const positions = list === 'order' ? entry.positions : [entry.position].filter((position) => position !== '');
    const isPitcher = list !== 'order' && entry.position === 'P';
    const hasBadge = entry.order !== null && !isReplaced;
    return (
        <View
            testID={`${list}-${entry.playerId}`}
            style={[styles.row, { borderTopColor: isReplaced && list === 'order' ? colors.surface : colors.outlineVariant }]}
        >
            {list === 'order' && entry.order !== null && (
                <View
                    style={[
                        styles.slot,
                        hasBadge && { backgroundColor: isAtBat ? palette.warning.border : colors.primaryContainer },
                    ]}
                >
                    <Label size={13} weight="bold" allowFontScaling={false}>
                        {hasBadge && entry.order}
                    </Label>
                </View>
            )}
            <Label size={12} weight="semibold" muted style={{ width: POSITION_WIDTH * Math.min(fontScale, 2) }}>
                {positionsText(positions)}
            </Label>
            <View style={styles.name}>
                <PlayerName player={player} role={isPitcher ? 'pitching' : 'batting'} size={isReplaced ? 13 : 15} standalone />
                {player?.number && <Footnote>{`#${player.number}`}</Footnote>}
                {standing && (
                    <Tag tone={isAtBat ? 'warning' : 'neutral'}>
                        {t(`lineups.standing.${standing}`, { position: positionsText(entry.positions.slice(-1)) })}
                    </Tag>
                )}
            </View>
            <Label size={13} muted={isReplaced}>
                {figure}
            </Label>
            {regularFigure && (
                <Label
                    size={12}
                    muted
                    align="right"
                    aria-label={`${t('figures.phase.regular')} ${regularFigure}`}
                    style={{ minWidth: REGULAR_WIDTH * fontScale }}
                >
                    {regularFigure !== NO_FIGURE && `(${regularFigure})`}
                </Label>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { ...TAP_ROW, gap: space.md, borderTopWidth: StyleSheet.hairlineWidth },
    slot: { width: 28, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
    name: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});

export default memo(LineupRow);
