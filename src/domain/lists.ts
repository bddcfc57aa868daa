export const sumOf = (numbers: number[]): number => numbers.reduce((total, each) => total + each, 0);

/** One item for each id: the last, in the place of the first. */
export const uniqueById = <Item extends { id: string }>(items: Item[]): Item[] => [
    ...new Map(items.map((item) => [item.id, item])).values(),
];

export const chunksOf = <Item>(items: readonly Item[], size: number): Item[][] =>
    Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));

/** Node 20 has no `Map.groupBy`. */
export function groupBy<Item, Name>(items: Item[], groupOf: (item: Item) => Name): Map<Name, Item[]> {
    const groups = new Map<Name, Item[]>();
    for (const item of items) {
        const name = groupOf(item);
        const group = groups.get(name);
        if (group) group.push(item);
        else groups.set(name, [item]);
    }
    return groups;
}
