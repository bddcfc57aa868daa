import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FilterPills } from '@/components/common';
import type { StatRole } from '@/domain';
import { t } from '@/locales';

interface RolePillsProps {
    roles: readonly StatRole[];
    value: StatRole;
    onChange: (role: StatRole) => void;
}

/** Batting or pitching, at the right of a row whose other part gives way. */
export default function RolePills({ roles, ...choice }: RolePillsProps): ReactElement {
    const options = roles.map((value) => ({ value, label: t(`players.role.${value}`) }));
    return (
        <View style={styles.right}>
            <FilterPills label={t('players.role.label')} options={options} {...choice} />
        </View>
    );
}

const styles = StyleSheet.create({
    right: { marginLeft: 'auto', maxWidth: '60%' },
});
