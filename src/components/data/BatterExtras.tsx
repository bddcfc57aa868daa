import type { ReactElement, ReactNode } from 'react';
import { FigureTiles, HistoryNote, Section } from '@/components/statLines';
import type { ScoredGame } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import Footnote from '../common/Footnote';

interface BatterExtrasProps {
    scored: ScoredGame;
    batterId: string;
    name: ReactNode;
}

/** His season as a pinch hitter, and on the bases. */
export default function BatterExtras({ scored, batterId, name }: BatterExtrasProps): ReactElement {
    const pinch = useStatLines(scored, 'pinch');
    const season = useStatLines(scored, 'season');
    const pinchLine = pinch.lineOf(batterId, 'batting');
    const seasonLine = season.lineOf(batterId, 'batting');
    const hasPinchHit = Boolean(pinchLine?.values.pa);
    const { sb, cs } = seasonLine?.values ?? {};
    return (
        <>
            <Section title={t('data.pinch.title')} aside={name} testID="pinch-hitting">
                {hasPinchHit && (
                    <FigureTiles role="batting" line={pinchLine} lead={['avg', 'ab', 'h', 'rbi']} rest={['pa', 'hr', 'bb', 'so']} />
                )}
                <HistoryNote
                    status={pinch.status}
                    line={hasPinchHit ? pinchLine : undefined}
                    whenEmpty={t(pinchLine?.partial?.games === 0 ? 'data.noPlays' : 'data.pinch.never')}
                />
            </Section>
            <Section title={t('data.steals.title')} aside={name} testID="stealing">
                {sb !== undefined && <FigureTiles role="batting" line={seasonLine} lead={['stealRate', 'sb', 'cs']} />}
                {sb !== undefined && cs === undefined && <Footnote>{t('data.steals.noCaught')}</Footnote>}
                <HistoryNote status={season.status} line={sb === undefined ? undefined : seasonLine} />
            </Section>
        </>
    );
}
