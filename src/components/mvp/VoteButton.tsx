import type { ReactElement } from 'react';
import { SendButton, SignInButton } from '@/components/account';
import { useToast } from '@/hooks';
import { t } from '@/locales';
import { useAppSelector, useVoteForMvpMutation } from '@/state';

interface VoteButtonProps {
    gameId: string;
    choice: string | null;
    onVoted: () => void;
    onTooLate: () => void;
}

/** For a fan who is not signed in, one press signs him in and casts the vote. */
export default function VoteButton({ gameId, choice, onVoted, onTooLate }: VoteButtonProps): ReactElement {
    const toast = useToast();
    const isSignedIn = useAppSelector((state) => state.account.token !== null);
    const [vote, mutation] = useVoteForMvpMutation();

    async function handleSend(): Promise<void> {
        if (!choice) return;
        const { data: outcome } = await vote({ gameId, playerId: choice });
        if (outcome === 'too_late') onTooLate();
        if (outcome !== 'saved') return;
        onVoted();
        toast({ message: t('mvp.saved') });
    }

    if (!isSignedIn && !choice) return <SignInButton label={t('mvp.signIn')} />;
    const label = t(isSignedIn ? 'mvp.submit' : 'mvp.signInAndVote');
    return <SendButton label={label} failure={t('mvp.failed')} mutation={mutation} disabled={!choice} onSend={handleSend} />;
}
