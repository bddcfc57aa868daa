import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, Sheet, Tappable } from '@/components/common';
import { positionsOf } from '@/components/players';
import { Columns, Section } from '@/components/statLines';
import { playerIn, teamOn, type Participant, type ScoredGame, type Side, type StatRole, otherSide } from '@/domain';
import { names, positionsText, t } from '@/locales';
import { space, TAP_ROW, useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import { candidatesFor, type Matchup } from './matchups';

interface PlayerPickerProps {
    scored: ScoredGame;
    role: StatRole;
    matchup: Matchup;
    onPick: (member: Participant) => void;
    onClose: () => void;
}

export default function PlayerPicker({ scored, role, matchup, onPick, onClose }: PlayerPickerProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const title = t(`data.pick.${role}`);
    const firstSide = role === 'batting' ? matchup.side : otherSide(matchup.side);

    const renderChoice = (member: Participant): ReactElement => {
        const { playerId } = member;
        const player = playerIn(scored, playerId);
        const hand = role === 'batting' ? player?.bats : player?.throws;
        const isChosen = playerId === matchup[role];
        const entries = scored.lineup.filter((entry) => entry.playerId === playerId);
        const order = role === 'batting' && entries.find((entry) => entry.order !== null)?.order;
        const place = entries.some(({ state }) => state === 'bench')
            ? t('data.bench')
            : positionsText(positionsOf(scored, playerId));
        return (
            <Tappable
                key={playerId}
                role="radio"
                aria-checked={isChosen}
                onPress={() => onPick(member)}
                style={[styles.choice, { borderColor: colors.outlineVariant }]}
            >
                <Label size={12} weight="bold" muted style={styles.order}>
                    {order}
                </Label>
                <Label size={15} weight={isChosen ? 'bold' : 'regular'} style={styles.name}>
                    {names.fullPlayer(player)}
                    {hand && (
                        <Label
                            size={11}
                            weight="bold"
                            color={palette.battingSide[hand]}
                        >{`\u00a0${t(`players.side.${hand}`)}`}</Label>
                    )}
                </Label>
                {isChosen && <Icon name="check" size={20} color={palette.accent} />}
                <Footnote>{place}</Footnote>
            </Tappable>
        );
    };

    const renderTeam = (side: Side): ReactElement => {
        const candidates = candidatesFor(scored, role, side);
        const team = names.team(teamOn(scored, side));
        return (
            <Section title={team}>
                {candidates.length === 0 ? (
                    <Label muted>{t('data.nobody')}</Label>
                ) : (
                    <View role="radiogroup" aria-label={team}>
                        {candidates.map(renderChoice)}
                    </View>
                )}
            </Section>
        );
    };

    const header = (
        <Label role="heading" aria-level={1} size={18} weight="bold">
            {title}
        </Label>
    );
    return (
        <Sheet testID="player-picker" label={title} header={header} onClose={onClose}>
            <Columns left={renderTeam(firstSide)} right={renderTeam(otherSide(firstSide))} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    choice: { ...TAP_ROW, gap: space.md, borderTopWidth: StyleSheet.hairlineWidth },
    order: { minWidth: 10 },
    name: { flex: 1 },
});
