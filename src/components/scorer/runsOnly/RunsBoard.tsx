import { useState, type ReactElement } from 'react';
import { Label, LineScore, Panel } from '@/components/common';
import { battingSide, type Report } from '@/domain';
import { finalReportOf, halfAt, halvesOf, isLastHalf, reportOf, reportUndone } from '@/domain/scoring';
import { names, t } from '@/locales';
import { say } from '@/locales/scorerText';
import { desk } from '@/state/scoring';
import { Key, KeyGrid, KeyRow } from '../parts';
import EndGamePrompt from '../play/EndGamePrompt';
import PadBody from '../play/PadBody';
import { useBook } from '../play/useBook';
import { scoreText } from '../wording';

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
        // Mending an earlier half leaves a stopped game stopped, with its reason.
        if (earlier === null) write(reportOf(next));
        else if (isFinal) write({ ...report, ...finalReportOf(header, next, report.endedAt ?? new Date().toISOString()) });
        else write({ ...report, ...reportOf(next, report.status) });
    };
    const handleUndo = (): void => {
        setEarlier(null);
        if (report.status === 'scheduled') desk.write({ ...record, report: { status: 'scheduled' } });
        else write(reportUndone(report));
    };

    const renderNext = (): ReactElement => {
        if (earlier !== null) return <Key tone="main" label={say('runs.done')} onPress={() => setEarlier(null)} />;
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
    const title = say('runs.heading', {
        half: t(`common.inning.${half}`, { inning }),
        team: names.team(header[battingSide(half)]),
    });
    if (isEnding) {
        return (
            <PadBody isText>
                <EndGamePrompt
                    score={scoreText(header, scored.game.awayScore, scored.game.homeScore)}
                    onAnswer={(isOver) =>
                        isOver ? write(finalReportOf(header, halves, new Date().toISOString())) : setIsEnding(false)
                    }
                />
            </PadBody>
        );
    }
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
                {halves.length > 1 && (
                    <Label size={13} muted align="center">
                        {say('runs.hint')}
                    </Label>
                )}
                {index >= 0 && (!isFinal || earlier !== null) && (
                    <KeyGrid title={title} columns={5}>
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
                )}
            </PadBody>
            <KeyRow>
                <Key tone="quiet" label={say('undo')} onPress={handleUndo} />
                {renderNext()}
            </KeyRow>
        </>
    );
}
