import { z } from 'zod';
import * as schemas from '@/domain/schemas';
import { CALLS, type Call } from './apiCalls';

type Shape = z.core.JSONSchema.JSONSchema;

export const API_PAGE = 'docs/api.md';

const INTRODUCTION = `# The API

\`npm run docs\` writes this page from the schemas in \`src/domain/schemas\`.

Reading needs no sign-in. A read that could spoil a game takes \`delay=\` (0, 15, 30, 60 or 120), and answers as it would have
that many seconds ago. Calls under \`/feed\` need \`Authorization: Bearer <feed key>\`. An error is \`{ error: { code, message } }\`.

## Live documents

A WebSocket on a live document's own address sends \`{ from, revision, patch }\` for each change, with an RFC 6902 patch. It sends
\`{ epoch, revision }\` on connecting, every 25 s, and when it has no patch to offer; a client that stands elsewhere loads the
document again.

One WebSocket on \`/live\` carries up to 16 documents. Send \`{ "watch": "/games/npb-1?delay=30" }\`, and \`{ "unwatch": … }\` to
stop. Each of a document's messages then has its \`url\`, and a refusal is \`{ url, error }\`. An empty \`{}\` every 10 s takes the place
of the message every 25 s.`;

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

const shapeOf = (schema: z.ZodType): Shape => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });

function nameOf(schema: z.ZodType): string {
    const id = schema.meta()?.id;
    return typeOf(id ? { $ref: id } : shapeOf(schema));
}

function row({ call, takes, gives, note = '' }: Call): string {
    return `| \`${call}\` | ${takes ? nameOf(takes) : ''} | ${nameOf(gives)} | ${note} |`;
}

export function apiReference(): string {
    const everything = z.union(Object.values(schemas).filter((each) => each instanceof z.ZodType));
    const records = Object.entries(shapeOf(everything).$defs ?? {}).sort(([a], [b]) => a.localeCompare(b, 'en'));
    const calls = ['| Call | Takes | Gives | Notes |', '| --- | --- | --- | --- |', ...CALLS.map(row)].join('\n');
    return `${[INTRODUCTION, '## Calls', calls, '## Records', ...records.map(section)].join('\n\n')}\n`;
}
