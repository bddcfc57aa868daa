import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterPills, Sheet } from '@/components/common';
import { PageLink } from '@/components/statLines';
import { competitionOf, type Player, type ScoredGame, type StatRole } from '@/domain';
import { names, t } from '@/locales';
import { space } from '@/styles';
import { rolesOf } from './playerFacts';
import PlayerHeading from './PlayerHeading';
import SheetFigures from './SheetFigures';

interface PlayerSheetProps {
    scored: ScoredGame;
    player: Player;
    /** What a two-way player's sheet opens on. */
    firstRole?: StatRole;
    onClose: () => void;
}

function PlayerSheet({ scored, player, firstRole, onClose }: PlayerSheetProps): ReactElement {
    const name = names.fullPlayer(player);
    const [picked, setPicked] = useState(firstRole);
    const roles = rolesOf(scored, player.id);
    const role = roles.find((each) => each === picked) ?? roles[0] ?? 'batting';
    // The sheet closes by itself once its screen is covered.
    const handleOpenPage = (): void =>
        router.push({ pathname: '/player/[id]', params: { id: player.id, competition: competitionOf(scored.game), role } });
    return (
        <Sheet testID="player-sheet" label={name} header={<PlayerHeading scored={scored} player={player} />} onClose={onClose}>
            <View style={styles.top}>
                {roles.length > 1 && (
                    <FilterPills
                        label={t('players.role.label')}
                        options={roles.map((value) => ({ value, label: t(`players.role.${value}`) }))}
                        value={role}
                        onChange={setPicked}
                    />
                )}
                <PageLink testID="player-page-link" onPress={handleOpenPage}>
                    {t('players.openPage')}
                </PageLink>
            </View>
            <SheetFigures key={role} scored={scored} playerId={player.id} role={role} />
        </Sheet>
    );
}

export default memo(PlayerSheet);

const styles = StyleSheet.create({
    top: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',

        marginVertical: -space.md,
    },
});
