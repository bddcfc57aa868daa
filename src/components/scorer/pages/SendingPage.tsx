import { useState, type ReactElement } from 'react';
import { Label, Notice } from '@/components/common';
import { say } from '@/locales/scorerText';
import { desk, isAllSent, isShutOut, unsentOf, useTakeBackMutation, useTakeOverMutation } from '@/state/scoring';
import CodeForm from '../desk/CodeForm';
import { Key, KeyList } from '../parts';
import { useBook } from '../play/useBook';
import { problemText, serverRefusalText } from '../wording';

const WAYS_ON = ['fromServer', 'fromHere'] as const;

/** Either way loses somebody's plays, so he is told whose before he goes on. */
function WaysOn(): ReactElement {
    const { sheet } = useBook();
    const [way, setWay] = useState<(typeof WAYS_ON)[number]>();
    const [goOn, { isLoading, error }] = { fromServer: useTakeOverMutation(), fromHere: useTakeBackMutation() }[
        way ?? 'fromServer'
    ];
    return (
        <>
            <KeyList>
                {WAYS_ON.map((each) => (
                    <Key key={each} role="radio" label={say(`sending.${each}`)} isOn={way === each} onPress={() => setWay(each)} />
                ))}
            </KeyList>
            {way && (
                <>
                    <Notice>
                        {way === 'fromHere' ? say('sending.loseOthers') : say('sending.loseOwn', { count: unsentOf(sheet).count })}
                    </Notice>
                    {error && <Notice tone="danger">{problemText(error)}</Notice>}
                    <KeyList>
                        <Key tone="danger" label={say('sending.sure')} disabled={isLoading} onPress={() => goOn(sheet.record.id)} />
                    </KeyList>
                </>
            )}
        </>
    );
}

/** What is unsent, and why. */
export default function SendingPage(): ReactElement {
    const { sheet } = useBook();
    const { refusal, record } = sheet;
    return (
        <>
            {!sheet.isStored && <Notice tone="danger">{say('sending.notStoredDetail')}</Notice>}
            {refusal ? (
                <Notice tone="danger">{serverRefusalText(refusal)}</Notice>
            ) : (
                <Label>{say(isAllSent(sheet) ? 'sending.allSentDetail' : 'sending.waiting')}</Label>
            )}
            {refusal?.endsWith('_scorer_code') && <CodeForm />}
            {isShutOut(sheet) ? (
                <WaysOn />
            ) : (
                <KeyList>
                    {!isAllSent(sheet) && <Key tone="quiet" label={say('sending.now')} onPress={() => desk.sendAll()} />}
                    {refusal === 'game_removed' && (
                        <Key tone="danger" label={say('sending.forget')} onPress={() => desk.forget(record.id)} />
                    )}
                </KeyList>
            )}
        </>
    );
}
