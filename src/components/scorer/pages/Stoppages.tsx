import { useState, type ReactElement } from 'react';
import type { GameStatus, Wording } from '@/domain';
import { finalReportOf, halvesOf, isRunsOnly, reportOf, tidyText } from '@/domain/scoring';
import { language } from '@/locales';
import { say } from '@/locales/scorerText';
import { Chip, TextField, Wrap } from '../parts';
import { useBook } from '../play/useBook';
import { useFinish } from './useFinish';

type Stoppage = Exclude<GameStatus, 'scheduled' | 'lineup_set'>;

const RAIN: Wording = { en: 'Rain', ja: '降雨' };
const BEFORE_PLAY: Stoppage[] = ['suspended', 'postponed'];
const OFFERED: Partial<Record<GameStatus, Stoppage[]>> = {
    scheduled: BEFORE_PLAY,
    lineup_set: BEFORE_PLAY,
    live: ['suspended', 'final', 'cancelled'],
    suspended: ['live', 'final', 'postponed', 'cancelled'],
    postponed: ['live'],
};

/** Stops, resumes or calls the game. Fans may be alerted, so each asks for a second tap. */
export default function Stoppages(): ReactElement | null {
    const { record, scored } = useBook();
    const { enter, amend } = useFinish();
    const [status, setStatus] = useState<Stoppage>();
    const [reason, setReason] = useState('');
    const offered = OFFERED[scored.game.status];
    if (!offered) return null;

    const handleConfirm = (chosen: Stoppage): void => {
        const text = tidyText(reason);
        const why = text && chosen !== 'live' ? { note: text === say('menu.rain') ? RAIN : { [language]: text } } : {};
        if (!isRunsOnly(record)) return enter([{ kind: 'status', status: chosen, ...why }]);
        const halves = halvesOf(record.report);
        const report =
            chosen === 'final' ? finalReportOf(record.header, halves, new Date().toISOString()) : reportOf(halves, chosen);
        return amend({ ...record, report: { ...report, ...why } });
    };
    return (
        <>
            <Wrap title={say('menu.stoppages')}>
                {offered.map((each) => (
                    <Chip key={each} label={say(`status.${each}`)} isOn={each === status} onPress={() => setStatus(each)} />
                ))}
            </Wrap>
            {status && (
                <>
                    {status !== 'live' && <TextField title={say('menu.reason')} value={reason} onChangeText={setReason} />}
                    <Wrap>
                        {status !== 'live' && <Chip label={say('menu.rain')} onPress={() => setReason(say('menu.rain'))} />}
                        <Chip tone="main" label={say('save')} onPress={() => handleConfirm(status)} />
                    </Wrap>
                </>
            )}
        </>
    );
}
