import { useState, type ReactElement } from 'react';
import { Label, Notice } from '@/components/common';
import { say } from '@/locales/scorerText';
import { desk, isAllSent, isShutOut, unsentOf } from '@/state/scoring';
import CodeForm from '../desk/CodeForm';
import { useAttempt } from '../desk/useAttempt';
import { Key, KeyList } from '../parts';
import { useBook } from '../play/useBook';
import { serverRefusalText } from '../wording';

/** What is unsent and why, and the ways on for a phone that has been shut out. */
export default function SendingPage(): ReactElement {
    const { sheet } = useBook();
    const { refusal, record } = sheet;
    const { isBusy, fault, attempt } = useAttempt();
    const [way, setWay] = useState<'fromServer' | 'fromHere'>();
    const handleTakeOver = (): void =>
        void attempt(() => (way === 'fromHere' ? desk.takeBack(record.id) : desk.takeOver(record.id)));

    return (
        <>
            {!sheet.isStored && <Notice tone="danger">{say('sending.notStoredDetail')}</Notice>}
            {refusal ? (
                <Notice tone="danger">{serverRefusalText(refusal)}</Notice>
            ) : (
                <Label>{say(isAllSent(sheet) ? 'sending.allSentDetail' : 'sending.waiting')}</Label>
            )}
            {refusal?.endsWith('_scorer_code') && <CodeForm />}
            <KeyList>
                {isShutOut(sheet)
                    ? (['fromServer', 'fromHere'] as const).map((each) => (
                          <Key key={each} label={say(`sending.${each}`)} isOn={way === each} onPress={() => setWay(each)} />
                      ))
                    : !isAllSent(sheet) && <Key tone="quiet" label={say('sending.now')} onPress={() => desk.sendAll()} />}
            </KeyList>
            {isShutOut(sheet) && way && (
                <>
                    <Notice>
                        {way === 'fromHere' ? say('sending.loseOthers') : say('sending.loseOwn', { count: unsentOf(sheet).count })}
                    </Notice>
                    {fault && <Notice tone="danger">{fault}</Notice>}
                    <KeyList>
                        <Key tone="main" label={say('sending.sure')} disabled={isBusy} onPress={handleTakeOver} />
                    </KeyList>
                </>
            )}
        </>
    );
}
