import { Fragment, useState, type ReactElement } from 'react';
import { Label, TeamBadge } from '@/components/common';
import { cellsOf, ProvisionalNote, Section, StatTable, Subheading, Toggle, type StatRow } from '@/components/statLines';
import { groupBy, type PlayerPage, type SeasonRow, type StatRole } from '@/domain';
import { names, t } from '@/locales';
import { useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import RowLink from './RowLink';

const COLUMNS = {
    batting: ['g', 'avg', 'hr', 'rbi', 'ops', 'pa', 'ab', 'h', 'doubles', 'triples', 'r', 'sb', 'bb', 'so', 'obp', 'slg'],
    pitching: ['g', 'era', 'record', 'ip', 'so', 'starts', 'sv', 'hld', 'bb', 'soPer9', 'bbPer9', 'whip'],
} as const;
const PARTIAL_MARK = '†';

/** The table that a row belongs in. */
function titleOf({ genre, isFarm, phase }: SeasonRow): string {
    const level = isFarm ? t('common.farm') : genre !== 'pro' && t(`common.genre.${genre}`);
    return [level, t(`figures.phase.${phase}`)].filter(Boolean).join(' · ');
}

const isMajor = ({ isFarm, phase }: SeasonRow): boolean => !isFarm && (phase === 'regular' || phase === 'postseason');

interface SeasonTablesProps {
    page: PlayerPage;
    role: StatRole;
    onChoose: (competition: string) => void;
}

/** Every stored season, in a table for each level and phase. Farm, all-star and exhibition games wait behind a button. */
export default function SeasonTables({ page, role, onChoose }: SeasonTablesProps): ReactElement | null {
    const { accent } = useAppTheme().palette;
    const [showsAll, setShowsAll] = useState(false);
    const rows = page.seasons.filter((row) => row.role === role);
    if (rows.length === 0) return null;
    const usual = rows.filter((row) => isMajor(row) || row.competition === page.competition || !rows.some(isMajor));
    const shown = showsAll ? rows : usual;
    const placeOf = (row: SeasonRow): number => (isMajor(row) ? Number(row.phase !== 'regular') : 2);
    const tables = groupBy(
        [...shown].sort((a, b) => placeOf(a) - placeOf(b)),
        titleOf
    );

    const rowOf = (row: SeasonRow): StatRow => {
        const team = page.teams.find(({ id }) => id === row.teamId);
        const who = team ? names.team(team) : t('figures.total');
        return {
            key: `${row.competition} ${row.teamId}`,
            heading: (
                <RowLink aria-label={`${row.season} ${titleOf(row)}, ${who}`} onPress={() => onChoose(row.competition)}>
                    <Label size={13} weight="semibold" color={accent}>
                        {row.season}
                    </Label>
                    {team ? (
                        <TeamBadge team={team} size={24} />
                    ) : (
                        <Label size={12} weight="bold">
                            {who}
                        </Label>
                    )}
                    {(row.partial ?? row.statedOn) && <Footnote>{PARTIAL_MARK}</Footnote>}
                </RowLink>
            ),
            cells: cellsOf(COLUMNS[role], row),
            look: team ? undefined : 'total',
        };
    };

    return (
        <Section title={t('playerPage.seasons')} testID="seasons">
            {[...tables].map(([title, its]) => (
                <Fragment key={title}>
                    <Subheading>{title}</Subheading>
                    <StatTable
                        label={title}
                        role={role}
                        columns={COLUMNS[role]}
                        keyColumn={COLUMNS[role][1]}
                        minHeadingWidth={92}
                        rows={its.map(rowOf)}
                    />
                </Fragment>
            ))}
            {shown.some((row) => row.partial ?? row.statedOn) && (
                <Footnote>{`${PARTIAL_MARK} ${t('playerPage.partialSeason')}`}</Footnote>
            )}
            <ProvisionalNote lines={shown} />
            {usual.length < rows.length && (
                <Toggle isOpen={showsAll} onChange={setShowsAll}>
                    {t(showsAll ? 'playerPage.otherGames.hide' : 'playerPage.otherGames.show')}
                </Toggle>
            )}
        </Section>
    );
}
