import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Icon, Label, Notice } from '@/components/common';
import { MenuRow, MenuSection } from '@/components/menu';
import { oncePer, scoreGame, type Game, type Team } from '@/domain';
import { dates, t } from '@/locales';
import { say } from '@/locales/scorerText';
import { useFreshDeskQuery } from '@/state/scoring';
import { FormPage, Key, KeyRow } from '../parts';
import SendingTag from '../play/SendingTag';
import { useDesk } from '../useDesk';
import { problemText, versusText } from '../wording';
import CodeForm from './CodeForm';

// This list stays mounted under a game, and is drawn again at each of its pitches.
const scoredOf = oncePer(scoreGame);

const open = (game: string): void => router.push({ pathname: '/score', params: { game } });

function renderGame(game: Game, teams: Team[], right: ReactNode): ReactElement | null {
    const [away, home] = [game.awayTeamId, game.homeTeamId].map((teamId) => teams.find(({ id }) => id === teamId));
    if (!away || !home) return null;
    const detail = `${dates.day(game.date)} · ${t(`common.status.${game.status}`)}`;
    return <MenuRow key={game.id} title={versusText({ away, home })} detail={detail} right={right} onPress={() => open(game.id)} />;
}

/** The games on this phone, those that the operator has given him, and a way to make another. */
export default function GameChoices(): ReactElement {
    const { sheets, listing, code } = useDesk();
    const { error } = useFreshDeskQuery({ code }, { refetchOnMountOrArgChange: true });
    const [isChangingCode, setIsChangingCode] = useState(false);
    const listed = listing?.games.filter(({ id }) => !sheets.some(({ record }) => record.id === id)) ?? [];

    return (
        <FormPage isFirst>
            {error && 'kind' in error && error.kind === 'refused' && <Notice>{problemText(error)}</Notice>}
            <KeyRow>
                <Key tone="main" label={say('desk.newGame')} onPress={() => open('new')} />
            </KeyRow>
            {sheets.length > 0 && (
                <MenuSection title={say('desk.onPhone')}>
                    {sheets.map((sheet) => {
                        const { game, teams } = scoredOf(sheet.record);
                        return renderGame(game, teams, <SendingTag sheet={sheet} />);
                    })}
                </MenuSection>
            )}
            {listed.length > 0 && (
                <MenuSection title={say('desk.listed')}>
                    {listed.map((game) => renderGame(game, listing?.teams ?? [], <Icon name="chevronRight" size={20} />))}
                </MenuSection>
            )}
            <Label size={13} muted>
                {say('desk.noneListed')}
            </Label>
            <Label weight="semibold">{say('code.signedIn', { name: listing?.name })}</Label>
            {isChangingCode ? (
                <CodeForm onAccepted={() => setIsChangingCode(false)} />
            ) : (
                <KeyRow>
                    <Key label={say('code.change')} onPress={() => setIsChangingCode(true)} />
                </KeyRow>
            )}
        </FormPage>
    );
}
