import { Fragment, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { DecisionTag, FigureTiles, ProvisionalNote, Section, Subheading } from '@/components/statLines';
import { battingSide, isCalledOff, isUpcoming, outingOf, teamOn } from '@/domain';
import { names, t } from '@/locales';
import Footnote from '../common/Footnote';
import AppearanceRow from './AppearanceRow';
import Milestones from './Milestones';
import PitcherDay from './PitcherDay';
import { absenceFrom, appearancesOf, gameLinesOf, type GameLine } from './playerFacts';
import type { RoleProps } from './roleProps';

interface ThisGameProps extends RoleProps {
    title?: string;
    /** At the foot of the section. */
    children?: ReactNode;
}

/** A player's day, for each side that he played for, or why he has none. */
export default function ThisGame({ scored, playerId, role, title = t('players.today'), children }: ThisGameProps): ReactElement {
    const { game } = scored;
    const lines = isUpcoming(game) || isCalledOff(game) ? [] : gameLinesOf(scored, playerId, role);

    const renderPitching = (line: GameLine): ReactElement => (
        <PitcherDay
            line={line}
            outing={outingOf(scored, playerId).filter(({ plateAppearance }) => battingSide(plateAppearance.half) !== line.side)}
        />
    );
    const renderBatting = (line: GameLine): ReactElement => {
        const appearances = appearancesOf(scored, playerId, line.side);
        return (
            <>
                <FigureTiles
                    role="batting"
                    spellsOut
                    line={line}
                    lead={['ab', 'h', 'rbi', 'r']}
                    rest={['hr', 'bb', 'hbp', 'so', 'sb', 'e']}
                />
                <ProvisionalNote lines={[line]} />
                {appearances.length > 0 && (
                    <View>
                        {appearances.map((appearance) => (
                            <AppearanceRow key={appearance.id} scored={scored} plateAppearance={appearance} />
                        ))}
                    </View>
                )}
            </>
        );
    };

    return (
        <Section
            title={title}
            aside={lines.map(({ side, values }) => (
                <DecisionTag key={side} counts={values} />
            ))}
            testID="this-game"
        >
            <Milestones scored={scored} playerId={playerId} role={role} />
            {lines.map((line) => (
                <Fragment key={line.side}>
                    {lines.length > 1 && (
                        <Subheading>{t('players.forTeam', { team: names.team(teamOn(scored, line.side)) })}</Subheading>
                    )}
                    {role === 'batting' ? renderBatting(line) : renderPitching(line)}
                </Fragment>
            ))}
            {lines.length === 0 && <Footnote>{t(`players.notPlayed.${absenceFrom(game)}`)}</Footnote>}
            {lines.length > 0 && game.coverage !== 'pitches' && <Footnote>{t('players.noPitches')}</Footnote>}
            {children}
        </Section>
    );
}
