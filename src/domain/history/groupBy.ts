/** Leaves out the items whose group is null. */
export function groupBy<Item, Name>(items: Item[], groupOf: (item: Item) => Name | null): Map<Name, Item[]> {
    const groups = new Map<Name, Item[]>();
    for (const item of items) {
        const name = groupOf(item);
        if (name === null) continue;
        const group = groups.get(name);
        if (group) group.push(item);
        else groups.set(name, [item]);
    }
    return groups;
}
