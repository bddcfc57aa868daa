import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutcomeCell, appearancesOf } from '@/components/players';
import { FigureTiles, HistoryNote, Section } from '@/components/statLines';
import { isComplete, isMeaningful, type ScoredGame } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import { space } from '@/styles';
import Footnote from '../common/Footnote';

interface HeadToHeadProps {
    scored: ScoredGame;
    batterId: string;
    pitcherId: string;
}

export default function HeadToHead({ scored, batterId, pitcherId }: HeadToHeadProps): ReactElement {
    const { status, lineOf } = useStatLines(scored, 'vsPitcher3y');
    const line = lineOf(batterId, pitcherId);
    const hasMet = Boolean(line?.values.pa);
    // An at-bat or two are worth telling as counts, but make no average.
    const hasAverage = line && isMeaningful({ values: line.values });
    const today = appearancesOf(scored, batterId).filter(
        (appearance) => (appearance.chargedPitcherId ?? appearance.pitcherId) === pitcherId && isComplete(appearance.result)
    );
    return (
        <Section title={t('data.headToHead.title')} aside={<Footnote>{t('data.headToHead.span')}</Footnote>} testID="head-to-head">
            {(hasAverage || status === 'loading') && (
                <FigureTiles role="batting" line={line} lead={['avg', 'ab', 'h', 'hr']} rest={['pa', 'rbi', 'bb', 'so', 'ops']} />
            )}
            {hasMet && !hasAverage && (
                <FigureTiles role="batting" line={line} lead={line?.values.ab ? ['ab', 'h', 'hr', 'bb'] : ['pa', 'bb', 'hbp']} />
            )}
            {today.length > 0 && (
                <View style={styles.today}>
                    <Footnote>{t('players.today')}</Footnote>
                    {today.map((appearance) => (
                        <OutcomeCell key={appearance.id} plateAppearance={appearance} showsInning />
                    ))}
                </View>
            )}
            <HistoryNote
                status={status}
                line={hasMet ? line : undefined}
                whenEmpty={t(line?.partial?.games === 0 ? 'data.noPlays' : 'data.headToHead.never')}
            />
        </Section>
    );
}

const styles = StyleSheet.create({
    today: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
