import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import type { Standing, Team } from '@/domain';
import { names, t } from '@/locales';
import { space } from '@/styles';

interface RestDayProps {
    club: Team;
    standing?: Standing;
}

export default function RestDay({ club, standing }: RestDayProps): ReactElement {
    return (
        <View style={styles.row}>
            <TeamBadge team={club} />
            <Label size={15} weight="semibold">
                {names.team(club)}
            </Label>
            <Label size={11} muted style={styles.record}>
                {standing && t('standings.record', { replace: standing })}
            </Label>
            <Label size={13} weight="semibold" muted>
                {t('gameList.pinned.noGame')}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexGrow: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', alignContent: 'center', columnGap: space.sm },
    record: { flexGrow: 1 },
});
