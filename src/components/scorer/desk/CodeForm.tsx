import { useState, type ReactElement } from 'react';
import { Label } from '@/components/common';
import { say } from '@/locales/scorerText';
import { useEnterCodeMutation } from '@/state/scoring';
import { Key, KeyRow, TextField } from '../parts';
import { problemText } from '../wording';

export default function CodeForm({ onAccepted }: { onAccepted?: () => void }): ReactElement {
    const [code, setCode] = useState('');
    const [enterCode, { isLoading, error }] = useEnterCodeMutation();
    const handleSubmit = async (): Promise<void> => {
        if (!(await enterCode(code)).error) onAccepted?.();
    };
    return (
        <>
            <Label muted>{say('code.hint')}</Label>
            <TextField
                title={say('code.label')}
                fault={error && problemText(error)}
                value={code}
                onChangeText={setCode}
                onSubmitEditing={handleSubmit}
                autoCapitalize="characters"
                autoComplete="off"
            />
            <KeyRow>
                <Key tone="main" label={say('code.submit')} disabled={isLoading || !code.trim()} onPress={handleSubmit} />
            </KeyRow>
        </>
    );
}
