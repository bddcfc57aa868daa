import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label, Tappable } from '@/components/common';
import { figureOf, type Counts, type FigureName, type StatRole } from '@/domain';
import { t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
import Explanation from './Explanation';
import { termsOf } from './terms';

interface FigureTilesProps {
    role: StatRole;
    counts: Counts | undefined;
    /** The big figures. */
    lead: readonly FigureName[];
    /** Captions the big figures with their names in full. */
    spellsOut?: boolean;
    /** A quieter row under them. */
    rest?: readonly FigureName[];
}

const ROWS = { lead: { size: 24, minWidth: 64 }, rest: { size: 16, minWidth: MIN_TARGET } };

/** A stat line as figures over their captions. A tap explains one. */
export default function FigureTiles({ role, counts, lead, spellsOut, rest }: FigureTilesProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const fontScale = Math.min(useWindowDimensions().fontScale, 2);
    const terms = termsOf(role);
    const [explained, setExplained] = useState<FigureName>();

    const renderTile = (name: FigureName, { size, minWidth }: typeof ROWS.lead, caption: string): ReactElement => (
        <Tappable
            key={name}
            aria-label={`${terms[name].name} ${figureOf(name, counts)}`}
            aria-expanded={name === explained}
            accessibilityHint={t('figures.explainHint')}
            onPress={() => setExplained(name === explained ? undefined : name)}
            style={[styles.tile, { flexBasis: minWidth * fontScale }]}
        >
            <Label size={size} weight="bold" color={name === explained ? palette.accent : undefined}>
                {figureOf(name, counts)}
            </Label>
            <Label size={11} weight="semibold" muted align="center">
                {caption}
            </Label>
        </Tappable>
    );

    return (
        <View style={styles.rows}>
            <View style={styles.row}>
                {lead.map((name) => renderTile(name, ROWS.lead, terms[name][spellsOut ? 'name' : 'short']))}
            </View>
            {rest && (
                <View style={[styles.row, styles.rest, { borderColor: colors.outlineVariant }]}>
                    {rest.map((name) => renderTile(name, ROWS.rest, terms[name].short))}
                </View>
            )}
            {explained && <Explanation term={terms[explained]} />}
        </View>
    );
}

const styles = StyleSheet.create({
    rows: { gap: space.sm },
    row: { flexDirection: 'row', flexWrap: 'wrap' },
    rest: { borderTopWidth: StyleSheet.hairlineWidth, paddingTop: space.xs },
    tile: { flexGrow: 1, minHeight: MIN_TARGET, alignItems: 'center', paddingTop: 2, paddingHorizontal: 2 },
});
