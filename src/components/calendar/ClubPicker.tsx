import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Tappable, TeamBadge } from '@/components/common';
import { CLUBS } from '@/domain';
import { names, t } from '@/locales';
import { MIN_TARGET, radius, useAppTheme } from '@/styles';

interface ClubPickerProps {
    teamId: string;
    onChange: (teamId: string) => void;
}

/** A row for each league. */
export default function ClubPicker({ teamId, onChange }: ClubPickerProps): ReactElement {
    const { palette } = useAppTheme();
    return (
        <View role="radiogroup" aria-label={t('calendar.team')} style={styles.clubs}>
            {CLUBS.map((club) => (
                <Tappable
                    key={club.id}
                    role="radio"
                    aria-label={names.fullTeam(club)}
                    aria-checked={club.id === teamId}
                    onPress={() => onChange(club.id)}
                    style={[styles.club, { borderColor: club.id === teamId ? palette.accent : 'transparent' }]}
                >
                    <TeamBadge team={club} size={32} />
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    clubs: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
    club: {
        width: '16%',
        minHeight: MIN_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 2,
        borderRadius: radius.row,
    },
});
