import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { figureIn, NO_FIGURE, type FigureName, type StatLine, type StatRole } from '@/domain';
import { t } from '@/locales';
import { space } from '@/styles';
import Footnote from '../common/Footnote';

interface BriefProps {
    role: StatRole;
    line: StatLine;
    /** What the figures are of, where that is not plain. */
    span?: string;
    note?: string;
}

/** A season in two figures. In a narrow place the line breaks between its parts, and not among the figures. */
export default function Brief({ role, line, span, note }: BriefProps): ReactElement {
    const of = (name: FigureName): string => figureIn(name, line);
    const wording = role === 'pitching' && of('record') === NO_FIGURE ? 'era' : role;
    return (
        <View style={styles.parts}>
            {span && <Footnote>{span}</Footnote>}
            <Footnote>
                {t(`players.brief.${wording}`, { avg: of('avg'), hr: of('hr'), era: of('era'), record: of('record') })}
            </Footnote>
            {note && <Footnote>{note}</Footnote>}
        </View>
    );
}

const styles = StyleSheet.create({
    parts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
