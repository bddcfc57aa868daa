import type { ReactElement, ReactNode } from 'react';
import { FigureTiles, HistoryNote, ProvisionalNote, Section, type ShownLine } from '@/components/statLines';
import { ranksOf, type StatLine, type StatRole, type Team } from '@/domain';
import type { StatLines } from '@/hooks';
import { t } from '@/locales';
import type { Setting } from '../../domain/history/competitions';
import Footnote from '../common/Footnote';
import { useTopTens } from './useTopTens';

const TILES = {
    batting: { lead: ['avg', 'obp', 'slg', 'ops'], rest: ['g', 'ab', 'h', 'hr', 'rbi', 'sb'] },
    pitching: { lead: ['era', 'record', 'so', 'whip'], rest: ['g', 'ip', 'sv', 'hld', 'bb'] },
} as const;
const MORE = {
    batting: ['pa', 'r', 'doubles', 'triples', 'bb', 'so'],
    pitching: ['starts', 'soPer9', 'bbPer9', 'h', 'hr'],
} as const;

interface SeasonFiguresProps {
    title: string;
    aside: ReactNode;
    playerId: string;
    role: StatRole;
    setting: Setting;
    status: StatLines['status'];
    line: (ShownLine & Pick<StatLine, 'partial'>) | undefined;
    /** He is ranked in this team's league, through this day if one is given. */
    team: Team | undefined;
    date?: string;
    isInFull?: boolean;
    children?: ReactNode;
}

/** A season as tiles, with his rank under each figure that is in the league's top ten. */
export default function SeasonFigures(props: SeasonFiguresProps): ReactElement {
    const { title, aside, playerId, role, setting, status, line, team, date, isInFull, children } = props;
    const topTens = useTopTens(setting, team, date);
    const ranks = topTens && team && line && ranksOf(topTens, { playerId, role, teamId: team.id }, line);
    return (
        <Section title={title} aside={aside} testID="season-line">
            <FigureTiles
                role={role}
                line={line}
                {...TILES[role]}
                more={isInFull ? MORE[role] : undefined}
                ranks={{ ...ranks, record: ranks?.w }}
            />
            {children}
            <ProvisionalNote lines={[line]} />
            <HistoryNote status={status} line={line} />
            {line?.partial && line.era !== undefined && <Footnote>{t('figures.officialEra')}</Footnote>}
        </Section>
    );
}
