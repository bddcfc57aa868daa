import { writeFileSync } from 'node:fs';
import { z } from 'zod';
import * as schemas from '@/domain/schemas';

type Shape = z.core.JSONSchema.JSONSchema;

const PAGE = 'docs/api.md';

// prettier-ignore
const CALLS = [
    ['GET /health', '`{ status, epoch, isDemo }`'],
    ['GET /games?date=', '[DayDocument](#daydocument), also as a WebSocket'],
    ['GET /games/{id}', '[GameDocument](#gamedocument), also as a WebSocket'],
    ['GET /games/{id}/record', '`{ epoch, revision, record }`: all that the feeds have sent, as one [GameUpdate](#gameupdate)'],
    ['GET /games/{id}/stats?scope=', '[StatLine](#statline)[], this game included'],
    ['GET /games/{id}/history?scope=', '[StatLine](#statline)[], before this game'],
    ['GET /standings?date=', '[DayHistory](#dayhistory)'],
    ['GET /teams/{id}/summary?date=', '[TeamSummary](#teamsummary)'],
    ['GET /teams/{id}/calendar?month=', '[Calendar](#calendar)'],
    ['GET /games/{id}/videos', '[Video](#video)[]'],
    ['GET /alerts?after=', '`{ epoch, cursor, alerts }`, each an [Alert](#alert)'],
    ['POST /auth/anonymous', '`{ token }`, to send as `Authorization: Bearer <token>`'],
    ['GET /games/{id}/mvp', "The MVP vote's percentages"],
    ['POST /games/{id}/mvp', 'Takes `{ playerId }` and a token, and replaces an earlier vote. 403 from 30 minutes after the end'],
    ['POST /feedback', 'Takes a [Feedback](#feedback)'],
    ['POST /feed/videos', 'Takes `{ videos }`, each a [Video](#video)'],
    ['POST /feed/notices', 'Takes `{ notices }`, each a [Notice](#notice)'],
    ['POST /feed/games', 'Takes `{ games }`, each a [GameUpdate](#gameupdate). See [feeding games](feeding.md)'],
    ['POST /feed/players', 'Takes `{ players }`, each a [RosterEntry](#rosterentry), and gives `{ revisedGames }`'],
];

const INTRODUCTION = `# The API

\`npm run docs\` writes this page from the schemas in \`src/domain/schemas\`.

Reading needs no sign-in. A read that could spoil a game takes \`delay=\` (0, 15, 30, 60 or 120), and answers as it would have
that many seconds ago. Calls under \`/feed\` need \`Authorization: Bearer <feed key>\`. An error is \`{ error: { code, message } }\`.

A WebSocket sends \`{ from, revision, patch }\` for each change, with an RFC 6902 patch. It sends \`{ epoch, revision }\` on
connecting, every 25 s, and when it has no patch to offer; a client that stands elsewhere loads the document again.
`;

function typeOf(shape: Shape): string {
    const name = shape.$ref?.split('/').at(-1);
    const choices = shape.anyOf ?? shape.oneOf;
    const values = shape.enum ?? (shape.const === undefined ? undefined : [shape.const]);
    if (name) return `[${name}](#${name.toLowerCase()})`;
    if (choices) return choices.map(typeOf).join(' or ');
    if (values) return values.map((value) => `\`${value}\``).join(', ');
    if (shape.items) return `list of ${typeOf(shape.items as Shape)}`;
    if (shape.propertyNames)
        return `map from ${typeOf(shape.propertyNames as Shape)} to ${typeOf(shape.additionalProperties as Shape)}`;
    if (shape.properties)
        return `{ ${fieldsOf(shape)
            .map(([field, inner]) => `${field}: ${typeOf(inner)}`)
            .join('; ')} }`;
    return shape.format ?? [shape.type].flat().join(' or ');
}

function fieldsOf({ properties = {}, required = [] }: Shape): [string, Shape][] {
    return Object.entries(properties).map(([field, inner]) => [
        `\`${field}${required.includes(field) ? '' : '?'}\``,
        inner as Shape,
    ]);
}

function section([name, shape]: [string, Shape]): string {
    const fields = fieldsOf(shape).map(
        ([field, inner]) => `- ${field}: ${typeOf(inner)}${inner.description ? `. ${inner.description}` : ''}`
    );
    return [`### ${name}`, shape.description, fields.join('\n') || typeOf(shape)].filter(Boolean).join('\n\n');
}

const everything = z.union(Object.values(schemas).filter((each) => each instanceof z.ZodType));
const records = Object.entries(z.toJSONSchema(everything, { io: 'input', unrepresentable: 'any' }).$defs ?? {});
const calls = ['| Call | Gives |', '| --- | --- |', ...CALLS.map(([call, gives]) => `| \`${call}\` | ${gives} |`)].join('\n');
const sections = records.sort(([a], [b]) => a.localeCompare(b)).map(section);
writeFileSync(PAGE, [INTRODUCTION, '## Calls', calls, '## Records', ...sections].join('\n\n'));
