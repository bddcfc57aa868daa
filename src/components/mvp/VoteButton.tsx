import type { ReactElement } from 'react';
import { SendButton, SignInButton } from '@/components/account';
import { useToast } from '@/hooks';
import { t } from '@/locales';
import { useAppSelector, useVoteForMvpMutation } from '@/state';

interface VoteButtonProps {
    gameId: string;
    choice: string | null;
    onVoted: () => void;
}

/** Offers sign-in first, in the place of Submit. */
export default function VoteButton({ gameId, choice, onVoted }: VoteButtonProps): ReactElement {
    const toast = useToast();
    const isSignedIn = useAppSelector((state) => state.account.token !== null);
    const [vote, mutation] = useVoteForMvpMutation();

    async function handleSend(): Promise<void> {
        if (!choice || (await vote({ gameId, playerId: choice })).error) return;
        onVoted();
        toast({ message: t('mvp.saved') });
    }

    if (!isSignedIn) return <SignInButton label={t('mvp.signIn')} />;
    return (
        <SendButton label={t('mvp.submit')} failure={t('mvp.failed')} mutation={mutation} disabled={!choice} onSend={handleSend} />
    );
}
