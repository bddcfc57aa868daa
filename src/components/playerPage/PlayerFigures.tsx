import { router } from 'expo-router';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Deferred, Notice, SourceCredit } from '@/components/common';
import { PitchMix, ZoneGrid } from '@/components/players';
import { Columns, HistoryNote, PillStrip, RolePills, Section } from '@/components/statLines';
import { settingOf, type PlayerPage, type StatRole } from '@/domain';
import { t } from '@/locales';
import { space } from '@/styles';
import ChosenSeason from './ChosenSeason';
import GameLog from './GameLog';
import { chosenRows, mainCompetitions } from './pageFigures';
import RateGraph from './RateGraph';
import SeasonSplits from './SeasonSplits';
import SeasonTables from './SeasonTables';
import Today from './Today';

interface PlayerFiguresProps {
    page: PlayerPage;
    roles: StatRole[];
    role: StatRole;
    /** The last read failed, so this is a saved copy. */
    isStale: boolean;
    header: ReactNode;
}

export default function PlayerFigures({ page, roles, role, isStale, header }: PlayerFiguresProps): ReactElement {
    const { bottom } = useSafeAreaInsets();
    const scroller = useRef<ScrollView>(null);
    const total = chosenRows(page, role).at(-1);
    const games = page.games.filter((game) => game.role === role);
    const splits = page.splits.filter(({ key }) => key.startsWith(role));
    const zones = splits.filter(({ scope }) => scope === 'zone');
    const years = mainCompetitions(page);
    const chosenYear = page.competition && settingOf(page.competition).season;

    const handleChoose = (competition: string): void => {
        router.setParams({ competition });
        scroller.current?.scrollTo({ y: 0, animated: false });
    };

    const left = (
        <>
            {page.todayGameId ? (
                <Today page={page} role={role} gameId={page.todayGameId} />
            ) : (
                <ChosenSeason page={page} role={role} />
            )}
            {total && <RateGraph key={`graph ${page.competition}`} page={page} season={total} games={games} />}
            {total && <GameLog key={page.competition} page={page} role={role} games={games} />}
        </>
    );
    const right = (
        <Deferred>
            <SeasonTables page={page} role={role} onChoose={handleChoose} />
            {total && <SeasonSplits page={page} season={total} games={games} lines={splits} />}
            {role === 'pitching' && page.pitchMix.length > 0 && (
                <Section title={t('players.pitchMix')} testID="season-pitch-mix">
                    <PitchMix mix={page.pitchMix} hand={page.player.throws} />
                    <HistoryNote status="ready" line={splits.find(({ key }) => key.includes(':runners:')) ?? {}} />
                </Section>
            )}
            {zones.length > 0 && (
                <ZoneGrid role={role} status="ready" lines={zones} bats={role === 'batting' ? page.player.bats : null} />
            )}
        </Deferred>
    );
    return (
        <ScrollView ref={scroller} testID="player-page" tabIndex={0} contentContainerStyle={{ paddingBottom: bottom + space.xl }}>
            {header}
            <View style={styles.body}>
                {isStale && <Notice tone="warning">{t('playerPage.stale')}</Notice>}
                {(years.length > 1 || roles.length > 1) && (
                    <View style={styles.choices}>
                        {years.length > 0 && (
                            <PillStrip
                                label={t('playerPage.season')}
                                options={years.map(({ competition, season }) => ({ value: competition, label: String(season) }))}
                                value={years.find(({ season }) => season === chosenYear)?.competition ?? ''}
                                onChange={handleChoose}
                            />
                        )}
                        {roles.length > 1 && (
                            <RolePills roles={roles} value={role} onChange={(value) => router.setParams({ role: value })} />
                        )}
                    </View>
                )}
                <Columns left={left} right={right} />
                <SourceCredit credit={page.credit} />
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    body: { padding: space.tight, gap: space.md },
    choices: { flexDirection: 'row', columnGap: space.lg, marginVertical: -space.sm },
});
