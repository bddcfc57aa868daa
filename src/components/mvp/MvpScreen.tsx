import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { NotLoaded, Placeholder } from '@/components/common';
import { MenuPage } from '@/components/menu';
import { ballotOf, SIDES } from '@/domain';
import { useLiveDocument } from '@/hooks';
import { t } from '@/locales';
import { COUNTED_LIVE, gameResource, useMvpPollQuery } from '@/state';
import Ballot from './Ballot';
import Results from './Results';
import VoteButton from './VoteButton';

export default function MvpScreen(): ReactElement {
    const { id } = useLocalSearchParams<{ id: string }>();
    const game = useLiveDocument(gameResource(id));
    const query = useMvpPollQuery(id, COUNTED_LIVE);
    // The selection on the ballot. Setting it after a vote brings the ballot back.
    const [choice, setChoice] = useState<string | null>(null);
    const [wasTooLate, setWasTooLate] = useState(false);

    const { document: scored } = game;
    const { currentData: poll } = query;
    const page = { title: t('mvp.title'), parent: `/game/${id}` } as const;

    function retry(): void {
        game.refresh();
        void query.refetch();
    }

    if (!scored || !poll) {
        return (
            <MenuPage {...page}>
                <NotLoaded error={game.error ?? query.error} onRetry={retry} />
            </MenuPage>
        );
    }
    if (poll.status === 'not_final' || SIDES.every((side) => ballotOf(scored, side).length === 0)) {
        return (
            <MenuPage {...page}>
                <Placeholder icon="star" title={t(poll.status === 'not_final' ? 'mvp.notFinal' : 'mvp.noPlayers')} />
            </MenuPage>
        );
    }
    if (poll.status === 'closed' || wasTooLate || (poll.myVote && !choice)) {
        return (
            <MenuPage key="results" {...page}>
                <Results scored={scored} poll={poll} wasTooLate={wasTooLate} onChangeVote={() => setChoice(poll.myVote)} />
            </MenuPage>
        );
    }
    return (
        <MenuPage
            {...page}
            footer={
                <VoteButton gameId={id} choice={choice} onVoted={() => setChoice(null)} onTooLate={() => setWasTooLate(true)} />
            }
        >
            <Ballot scored={scored} choice={choice} onChoose={setChoice} />
        </MenuPage>
    );
}
