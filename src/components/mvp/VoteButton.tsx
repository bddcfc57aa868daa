import type { ReactElement } from 'react';
import { SendButton } from '@/components/account';
import { t } from '@/locales';
import { signIn, useAppDispatch, useAppSelector, type ApiProblem } from '@/state';

interface VoteButtonProps {
    choice: string | null;
    onSubmit: (playerId: string) => Promise<ApiProblem | undefined>;
}

/** Offers sign-in first, in the place of Submit. */
export default function VoteButton({ choice, onSubmit }: VoteButtonProps): ReactElement {
    const dispatch = useAppDispatch();
    const isSignedIn = useAppSelector((state) => state.account.token !== null);
    if (!isSignedIn) return <SendButton label={t('mvp.signIn')} failure={t('account.failed')} onSend={() => dispatch(signIn())} />;
    return (
        <SendButton
            label={t('mvp.submit')}
            failure={t('mvp.failed')}
            disabled={!choice}
            onSend={async () => (choice ? onSubmit(choice) : undefined)}
        />
    );
}
