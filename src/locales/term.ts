export interface Term {
    /** As a column's heading. */
    short: string;
    name: string;
    /** Empty where the name needs no explanation. */
    meaning: string;
}

export const term = (short: string, name: string, meaning = ''): Term => ({ short, name, meaning });

/** A result cell: `placed` names the fielder as `at`, and `bare` serves when he is unknown. */
export const cell = (bare: string, name: string, placed = bare): Record<'bare' | 'name' | 'placed', string> => ({
    bare,
    name,
    placed,
});
