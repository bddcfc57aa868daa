import { useState, type ReactElement } from 'react';
import { Label } from '@/components/common';
import { say } from '@/locales/scorerText';
import { desk } from '@/state/scoring';
import { Key, KeyRow, TextField } from '../parts';
import { useAttempt } from './useAttempt';

export default function CodeForm({ onAccepted }: { onAccepted?: () => void }): ReactElement {
    const [code, setCode] = useState('');
    const { isBusy, fault, attempt } = useAttempt();
    const handleSubmit = async (): Promise<void> => {
        if (await attempt(() => desk.signIn(code))) onAccepted?.();
    };
    return (
        <>
            <Label muted>{say('code.hint')}</Label>
            <TextField
                title={say('code.label')}
                fault={fault}
                value={code}
                onChangeText={setCode}
                onSubmitEditing={handleSubmit}
                autoCapitalize="characters"
                autoComplete="off"
            />
            <KeyRow>
                <Key tone="main" label={say('code.submit')} disabled={isBusy || !code.trim()} onPress={handleSubmit} />
            </KeyRow>
        </>
    );
}
