import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Label, StatusTag, Tappable } from '@/components/common';
import { ThisGame } from '@/components/players';
import { playerIn, teamOn, scoreOf, type PlayerPage, type ScoredGame, type StatRole } from '@/domain';
import { useFreshFigures, useLiveDocument, useStatLines } from '@/hooks';
import { names, t } from '@/locales';
import { gameResource } from '@/state';
import { space, TAP_ROW, useAppTheme } from '@/styles';
import ChosenSeason from './ChosenSeason';
import { withToday } from './pageFigures';

interface TodayProps {
    page: PlayerPage;
    role: StatRole;
}

/** The chosen season with the game so far in it, if that is the game's season, and then his day. */
function WithGame({ page, role, scored }: TodayProps & { scored: ScoredGame }): ReactElement {
    const { accent } = useAppTheme().palette;
    const { game } = scored;
    const playerId = page.player.id;
    const line = useStatLines(scored, 'season').lineOf(playerId, role);
    const live = withToday(page, role, scored, line);
    const score = names.sides.map((side) => scoreOf(game, side)).join('–');
    const teams = names.sides.map((side) => names.team(teamOn(scored, side)));
    return (
        <>
            <ChosenSeason page={page} role={role} live={live} />
            <ThisGame scored={scored} playerId={playerId} role={role} title={t('playerPage.today')}>
                <Tappable
                    role="link"
                    onPress={() => router.push({ pathname: '/game/[id]', params: { id: game.id } })}
                    style={styles.game}
                >
                    <StatusTag game={game} />
                    <Label size={13} weight="semibold" color={accent} style={styles.teams}>
                        {teams.join(` ${score} `)}
                    </Label>
                    <Icon name="chevronRight" size={16} color={accent} />
                </Tappable>
            </ThisGame>
        </>
    );
}

export default function Today({ page, role, gameId }: TodayProps & { gameId: string }): ReactElement {
    const { document: scored } = useLiveDocument(gameResource(gameId), !useIsFocused());
    useFreshFigures(gameId);
    return scored && playerIn(scored, page.player.id) ? (
        <WithGame {...{ page, role, scored }} />
    ) : (
        <ChosenSeason page={page} role={role} />
    );
}

const styles = StyleSheet.create({
    game: { ...TAP_ROW, gap: space.md, marginVertical: -space.md },
    teams: { flex: 1 },
});
