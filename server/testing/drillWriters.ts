import { readFeedback } from '../feedback/readFeedback';
import type { DrillWriter } from './killDrill';

export function feedbackWriter(): DrillWriter {
    const acknowledged: string[] = [];
    let sent = 0;
    return {
        async write(server) {
            const id = `drill-${sent++}`;
            const message = { id, category: 'bug', text: 'Written during a drill.', appVersion: '1', device: 'drill' };
            const { status } = await server.post('/feedback', message);
            if (status !== 201) throw new Error(`The server answered ${status}.`);
            acknowledged.push(id);
        },
        async countLost(_server, dataDir) {
            const stored = new Set((await readFeedback({ dataDir }, sent)).map(({ id }) => id));
            return acknowledged.filter((id) => !stored.has(id)).length;
        },
    };
}
