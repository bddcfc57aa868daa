import { useEffect, useState, type ReactElement } from 'react';
import { Label, Notice, Placeholder } from '@/components/common';
import type { HeadedRecord } from '@/domain';
import { isRunsOnly } from '@/domain/scoring';
import { t } from '@/locales';
import { say } from '@/locales/scorerText';
import { desk, scorerCalls } from '@/state/scoring';
import { FormPage, Key, KeyRow } from '../parts';
import { problemText, versusText } from '../wording';
import { useAttempt } from './useAttempt';

/** For a game that is not on this phone. */
export default function TakeOverPrompt({ gameId }: { gameId: string }): ReactElement {
    const [reply, setReply] = useState<Awaited<ReturnType<typeof scorerCalls.record>>>();
    const { isBusy, fault, attempt } = useAttempt();
    useEffect(() => {
        if (!reply) void scorerCalls.record(gameId).then(setReply);
    }, [gameId, reply]);

    const renderPrompt = (record: HeadedRecord): ReactElement => {
        const isBegun = isRunsOnly(record) || Boolean(record.events?.length);
        return (
            <>
                <Label size={17} weight="bold">
                    {versusText(record.header)}
                </Label>
                {isBegun && <Notice>{say('open.warning')}</Notice>}
                {fault && <Notice tone="danger">{fault}</Notice>}
                <KeyRow>
                    <Key
                        tone="main"
                        label={say(isBegun ? 'open.takeOver' : 'open.begin')}
                        disabled={isBusy}
                        onPress={() => attempt(() => desk.takeOver(gameId))}
                    />
                </KeyRow>
            </>
        );
    };
    const retry = { label: t('common.retry'), onPress: () => setReply(undefined) };
    return (
        <FormPage>
            {!reply && <Placeholder kind="loading" />}
            {reply?.error && <Placeholder kind="error" title={problemText(reply.error)} action={retry} />}
            {reply?.data && renderPrompt(reply.data.record)}
        </FormPage>
    );
}
