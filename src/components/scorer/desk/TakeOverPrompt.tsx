import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice, Placeholder } from '@/components/common';
import type { HeadedRecord } from '@/domain';
import { isRunsOnly } from '@/domain/scoring';
import { t } from '@/locales';
import { say } from '@/locales/scorerText';
import { useOfferedGameQuery, useTakeOverMutation } from '@/state/scoring';
import { FormPage, Heading, Key, KeyRow } from '../parts';
import { problemText, versusText } from '../wording';

/** For a game that is not on this phone. */
export default function TakeOverPrompt({ gameId }: { gameId: string }): ReactElement {
    const { currentData, error, refetch } = useOfferedGameQuery(gameId);
    const [takeOver, attempt] = useTakeOverMutation();
    if (error && 'status' in error && error.status === 404) return <Redirect href="/score" />;

    const renderPrompt = (record: HeadedRecord): ReactElement => {
        const isBegun = isRunsOnly(record) || Boolean(record.events?.length);
        return (
            <>
                <Heading>{versusText(record.header)}</Heading>
                {isBegun && <Notice>{say('open.warning')}</Notice>}
                {attempt.error && <Notice tone="danger">{problemText(attempt.error)}</Notice>}
                <KeyRow>
                    <Key
                        tone="main"
                        label={say(isBegun ? 'open.takeOver' : 'open.begin')}
                        disabled={attempt.isLoading}
                        onPress={() => takeOver(gameId)}
                    />
                </KeyRow>
            </>
        );
    };
    const renderWait = (): ReactElement =>
        error ? (
            <Placeholder kind="error" title={problemText(error)} action={{ label: t('common.retry'), onPress: refetch }} />
        ) : (
            <Placeholder kind="loading" />
        );
    return <FormPage>{currentData ? renderPrompt(currentData.record) : renderWait()}</FormPage>;
}
