import type { ReactElement } from 'react';
import { t } from '@/locales';
import { useSignInMutation } from '@/state';
import SendButton from './SendButton';

export default function SignInButton({ label }: { label: string }): ReactElement {
    const [signIn, mutation] = useSignInMutation();
    return <SendButton label={label} failure={t('account.failed')} mutation={mutation} onSend={signIn} />;
}
