import { useState, type ReactElement } from 'react';
import { Label, LineScore, Notice, Panel } from '@/components/common';
import type { Report } from '@/domain';
import { finalReportOf, halfAt, halvesOf, isLastHalf, reportOf, reportUndone } from '@/domain/scoring';
import { names, t } from '@/locales';
import { say } from '@/locales/scorerText';
import { desk } from '@/state/scoring';
import { Key, KeyGrid, KeyRow } from '../parts';
import PadBody from '../play/PadBody';
import { useBook } from '../play/useBook';

const DIGITS = Array.from({ length: 10 }, (_, digit) => digit);
const MOST_RUNS = 99;

/** The pad for entering just the runs of each half-inning. */
export default function RunsBoard(): ReactElement {
    const { record, scored } = useBook();
    const { header, report = reportOf([]) } = record;
    const [earlier, setEarlier] = useState<number | null>(null);
    const [isEnding, setIsEnding] = useState(false);
    const halves = halvesOf(report);
    const index = earlier ?? halves.length - 1;
    const isFinal = report.status === 'final';
    const write = (next: Report): void => {
        setIsEnding(false);
        desk.write({ ...record, report: next });
    };
    const setRuns = (runs: number): void => {
        const next = halves.map((old, at) => (at === index ? Math.min(runs, MOST_RUNS) : old));
        write(isFinal ? finalReportOf(header, next, report.endedAt ?? new Date().toISOString()) : reportOf(next));
    };
    const handleUndo = (): void => {
        setEarlier(null);
        if (report.status === 'scheduled') desk.write({ ...record, report: { status: 'scheduled' } });
        else write(reportUndone(report));
    };

    const renderNext = (): ReactElement => {
        if (earlier !== null) return <Key tone="main" label={say('runs.done')} onPress={() => setEarlier(null)} />;
        if (isEnding) {
            return (
                <Key
                    tone="main"
                    label={say('review.endGame')}
                    onPress={() => write(finalReportOf(header, halves, new Date().toISOString()))}
                />
            );
        }
        return (
            <Key
                tone="main"
                label={say(halves.length === 0 ? 'runs.playBall' : 'runs.halfOver')}
                disabled={isFinal}
                onPress={() => (isLastHalf(header, halves) ? setIsEnding(true) : write(reportOf([...halves, 0])))}
            />
        );
    };

    const { inning, half } = halfAt(index);
    const { awayScore: awayRuns, homeScore: homeRuns } = scored.game;
    const score = say('log.score', { away: names.team(header.away), home: names.team(header.home), awayRuns, homeRuns });
    return (
        <>
            <PadBody>
                <Panel>
                    <LineScore
                        game={scored.game}
                        teams={scored.teams}
                        onPressHalf={(pressed, side) => setEarlier((pressed - 1) * 2 + Number(side === 'bottom'))}
                    />
                </Panel>
                {isEnding ? (
                    <Notice>{say('review.endsGame', { score })}</Notice>
                ) : (
                    <Label size={13} muted>
                        {say('runs.hint')}
                    </Label>
                )}
                {index >= 0 && (!isFinal || earlier !== null) && (
                    <>
                        <Label role="heading" size={17} weight="bold" align="center">
                            {say('runs.heading', { half: t(`common.inning.${half}`, { inning }) })}
                        </Label>
                        <KeyGrid columns={5}>
                            {[
                                ...DIGITS.map((runs) => (
                                    <Key
                                        key={runs}
                                        size={18}
                                        label={String(runs)}
                                        isOn={halves[index] === runs}
                                        onPress={() => setRuns(runs)}
                                    />
                                )),
                                <Key
                                    key="one"
                                    size={18}
                                    tone="hit"
                                    label={say('runs.addOne')}
                                    onPress={() => setRuns((halves[index] ?? 0) + 1)}
                                />,
                            ]}
                        </KeyGrid>
                    </>
                )}
            </PadBody>
            <KeyRow>
                <Key
                    tone="quiet"
                    label={say(isEnding ? 'cancel' : 'undo')}
                    onPress={isEnding ? () => setIsEnding(false) : handleUndo}
                />
                {renderNext()}
            </KeyRow>
        </>
    );
}
