import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import { readingOf } from '@/components/players';
import type { PlayerPage } from '@/domain';
import { useToday } from '@/hooks';
import { names, t } from '@/locales';
import { space, useAppTheme } from '@/styles';
import { rolesIn } from './pageFigures';

const joined = (parts: (string | false | null | undefined)[]): string => parts.filter(Boolean).join(' · ');

/** Who he is, as far as the source says. */
export default function Profile({ page }: { page: PlayerPage }): ReactElement {
    const { fill, text, dim } = useAppTheme().palette.scoreboard;
    const today = useToday();
    const { player, teams } = page;
    const position = player.position ?? (rolesIn(page)[0] === 'pitching' ? 'P' : null);
    const { number, bats, throws, birthDate, hometown, school } = player;
    const team = teams.find(({ id }) => id === player.teamId);
    const reading = readingOf(player);
    const facts = [
        joined([
            throws && t(`players.throws.${throws}`),
            bats && t(`players.bats.${bats}`),
            birthDate && t('playerPage.age', { age: dayjs(today).diff(birthDate, 'year') }),
        ]),
        joined([hometown && t('playerPage.hometown', { place: names.wording(hometown) }), names.wording(school)]),
    ];
    return (
        <View testID="profile" style={[styles.band, { backgroundColor: fill }]}>
            {team && <TeamBadge team={team} size={40} />}
            <View style={styles.text}>
                {reading && (
                    <Label size={11} color={dim}>
                        {reading}
                    </Label>
                )}
                <Label size={15} weight="bold" color={text}>
                    {joined([
                        team && names.team(team),
                        number !== null && `#${number}`,
                        position && t(`players.positionName.${position}`),
                    ])}
                </Label>
                {facts.filter(Boolean).map((fact) => (
                    <Label key={fact} size={12} color={dim}>
                        {fact}
                    </Label>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    band: { flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingHorizontal: space.xl, paddingVertical: space.lg },
    text: { flex: 1, gap: 2 },
});
