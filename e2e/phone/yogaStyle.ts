import type { Node, Yoga } from 'yoga-layout/load';

const SIZE = /^(flex|flexGrow|flexShrink|flexBasis|aspectRatio|width|height|(min|max)(Width|Height))$/;
const KEYWORDS = {
    flexDirection: 'FLEX_DIRECTION',
    flexWrap: 'WRAP',
    justifyContent: 'JUSTIFY',
    alignItems: 'ALIGN',
    alignSelf: 'ALIGN',
    alignContent: 'ALIGN',
    overflow: 'OVERFLOW',
};
const GUTTERS = { gap: 'ALL', rowGap: 'ROW', columnGap: 'COLUMN' };

/** A React Native `style` as one object, with animated values as they stand. */
export function flatten(style): Record<string, string | number> {
    if (Array.isArray(style)) return Object.assign({}, ...style.map(flatten));
    return Object.fromEntries(Object.entries(style || {}).map(([name, value]) => [name, value?.__getValue?.() ?? value]));
}

/** Sets on a node what React Native would. Styles that only a browser knows are left out, as on a phone. */
export function applyStyle(yoga: Yoga, node: Node, style: Record<string, string | number>) {
    const constant = (kind: string, name) =>
        yoga[`${kind}_${name.toUpperCase().replaceAll('-', '_').replace('NOWRAP', 'NO_WRAP')}`];
    const set = (name: string, ...values) => node[`set${name[0].toUpperCase()}${name.slice(1)}`](...values);

    for (const [name, value] of Object.entries(style)) {
        if (value == null) continue;
        const [, spacing, side] = /^(margin|padding|border(?=.*Width$))(.*?)(Width)?$/.exec(name) ?? [];
        if (SIZE.test(name)) set(name, value);
        else if (name in KEYWORDS) set(name, constant(KEYWORDS[name], value));
        else if (name in GUTTERS) set('gap', constant('GUTTER', GUTTERS[name]), value);
        else if (spacing) set(spacing, constant('EDGE', side || 'all'), value);
        else if (/^(top|right|bottom|left)$/.test(name)) set('position', constant('EDGE', name), value);
        else if (name === 'position' && /absolute|fixed/.test(value)) set('positionType', yoga.POSITION_TYPE_ABSOLUTE);
    }
}
