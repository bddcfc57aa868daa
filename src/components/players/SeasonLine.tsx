import type { ReactElement } from 'react';
import { FigureTiles, Footnote, HistoryNote, Section } from '@/components/statLines';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import type { RoleProps } from './roleProps';

const TILES = {
    batting: { lead: ['avg', 'obp', 'slg', 'ops'], rest: ['g', 'ab', 'h', 'hr', 'rbi', 'sb'] },
    pitching: { lead: ['era', 'record', 'so', 'whip'], rest: ['g', 'ip', 'sv', 'hld', 'bb'] },
} as const;

export default function SeasonLine({ scored, playerId, role }: RoleProps): ReactElement {
    const { status, lineOf } = useStatLines(scored, 'season');
    const line = lineOf(playerId, role);
    const { phase, season, isFarm } = scored.game;
    return (
        <Section
            title={t(`figures.season.${phase}`)}
            aside={<Footnote>{isFarm ? `${season} · ${t('common.farm')}` : String(season)}</Footnote>}
            testID="season-line"
        >
            <FigureTiles role={role} counts={line?.values} {...TILES[role]} />
            <HistoryNote status={status} line={line} />
        </Section>
    );
}
