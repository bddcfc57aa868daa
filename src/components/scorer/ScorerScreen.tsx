import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Placeholder } from '@/components/common';
import { isRunsOnly, needsLineups } from '@/domain/scoring';
import CodeForm from './desk/CodeForm';
import GameChoices from './desk/GameChoices';
import NewGameForm from './desk/NewGameForm';
import TakeOverPrompt from './desk/TakeOverPrompt';
import StartingLineups from './lineups/StartingLineups';
import { FormPage } from './parts';
import GameFrame from './play/GameFrame';
import PlayBoard from './play/PlayBoard';
import RunsBoard from './runsOnly/RunsBoard';
import { DeskContext, useOpenDesk } from './useDesk';

/** `/score` lists his games, `?game=new` makes one, and `?game=<id>` scores one. */
export default function ScorerScreen(): ReactElement {
    const { game } = useLocalSearchParams<{ game?: string }>();
    const state = useOpenDesk();
    if (!state) return <Placeholder kind="loading" />;

    const renderPage = (): ReactElement => {
        const sheet = state.sheets.find(({ record }) => record.id === game);
        if (!state.code) {
            return (
                <FormPage isFirst>
                    <CodeForm />
                </FormPage>
            );
        }
        if (!game) return <GameChoices />;
        if (game === 'new') return <NewGameForm />;
        if (!sheet) return <TakeOverPrompt gameId={game} />;
        if (needsLineups(sheet.record)) return <StartingLineups key={game} sheet={sheet} />;
        return (
            <GameFrame key={game} sheet={sheet}>
                {isRunsOnly(sheet.record) ? <RunsBoard /> : <PlayBoard />}
            </GameFrame>
        );
    };
    return <DeskContext value={state}>{renderPage()}</DeskContext>;
}
