import { readFeedback } from '../server/feedback/feedback.service';
import { counted, terminal } from './terminal';

export async function showFeedback(storage: Parameters<typeof readFeedback>[0], limit: number): Promise<void> {
    const messages = await readFeedback(storage, limit);
    for (const { sentAt, category, appVersion, device, replyTo, text } of messages) {
        terminal.say([sentAt, category, `app ${appVersion}`, device, replyTo ?? 'no reply address'].join('  '));
        // Marked, so that no line of a message passes for the heading of another.
        for (const line of text.split(/\r?\n/)) terminal.say(`  | ${line}`);
        terminal.say('');
    }
    terminal.say(
        `${counted(messages.length, 'message')}${messages.length === limit ? '; raise --last for any earlier ones' : ''}.`
    );
}
