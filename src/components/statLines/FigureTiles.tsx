import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label, Tag, Tappable } from '@/components/common';
import type { StatRole } from '@/domain';
import { t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
import { cellOf, type ShownFigure, type ShownLine } from './cells';
import Explanation from './Explanation';
import { termsOf } from './terms';

interface FigureTilesProps {
    role: StatRole;
    line: ShownLine | undefined;
    /** The big figures. */
    lead: readonly ShownFigure[];
    /** Captions the big figures with their names in full. */
    spellsOut?: boolean;
    /** Quieter rows under them. */
    rest?: readonly ShownFigure[];
    more?: readonly ShownFigure[];
    /** His place in the league, for the figures that are in its top ten. */
    ranks?: Partial<Record<ShownFigure, number>>;
}

const ROOMY_WIDTH = 360;
const ROWS = { lead: { size: 24, minWidth: 64 }, narrowLead: { size: 20, minWidth: 64 }, rest: { size: 16, minWidth: MIN_TARGET } };

/** A stat line as figures over their captions. A tap explains one. */
export default function FigureTiles({ role, line, lead, spellsOut, rest, more, ranks }: FigureTilesProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const window = useWindowDimensions();
    const fontScale = Math.min(window.fontScale, 2);
    const leadRow = window.width < ROOMY_WIDTH ? ROWS.narrowLead : ROWS.lead;
    const terms = termsOf(role);
    const [explained, setExplained] = useState<ShownFigure>();

    const renderTile = (name: ShownFigure, { size, minWidth }: typeof ROWS.lead, caption: string): ReactElement => (
        <Tappable
            key={name}
            aria-label={[
                `${terms[name].name} ${cellOf(name, line)}`,
                ranks?.[name] && t('figures.rankSpoken', { rank: ranks[name] }),
            ]
                .filter(Boolean)
                .join(', ')}
            aria-expanded={name === explained}
            accessibilityHint={t('figures.explainHint')}
            onPress={() => setExplained(name === explained ? undefined : name)}
            style={[styles.tile, { flexBasis: minWidth * fontScale }]}
        >
            <Label size={size} weight="bold" color={name === explained ? palette.accent : undefined}>
                {cellOf(name, line)}
            </Label>
            <Label size={11} weight="semibold" muted align="center">
                {caption}
            </Label>
            {ranks?.[name] && (
                <Tag tone="hit" style={styles.rank}>
                    {t('figures.rank', { rank: ranks[name] })}
                </Tag>
            )}
        </Tappable>
    );

    return (
        <View style={styles.rows}>
            <View style={styles.row}>
                {lead.map((name) => renderTile(name, leadRow, terms[name][spellsOut ? 'name' : 'short']))}
            </View>
            {[rest, more].map(
                (row, index) =>
                    row && (
                        <View key={index} style={[styles.row, styles.rest, { borderColor: colors.outlineVariant }]}>
                            {row.map((name) => renderTile(name, ROWS.rest, terms[name].short))}
                        </View>
                    )
            )}
            {explained && <Explanation term={terms[explained]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    rows: { gap: space.sm },
    row: { flexDirection: 'row', flexWrap: 'wrap' },
    rest: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: space.xs },
    rank: { marginTop: 2 },
    tile: { flexGrow: 1, minHeight: MIN_TARGET, alignItems: 'center', paddingTop: 2, paddingHorizontal: 2 },
});
