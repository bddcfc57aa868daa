/**
 * How often a half-inning went on to yield 0, 1, 2… more runs from each state, by outs and then by bases. Counted from innings
 * 1 to 8 of MLB's 2024 regular season; nine runs stands for nine or more.
 *
 * The information used here was obtained free of charge from and is copyrighted by Retrosheet. Interested parties may contact
 * Retrosheet at "www.retrosheet.org".
 */
export const RUNS_TO_COME: number[][][] = [
    [
        [29776, 5780, 2813, 1285, 575, 232, 119, 45, 12, 13], // bases empty
        [5662, 1487, 1291, 637, 318, 132, 58, 23, 6, 12], // first
        [1086, 931, 396, 211, 81, 40, 20, 12, 4], // second
        [888, 496, 367, 277, 168, 74, 27, 13, 8, 4], // first and second
        [69, 188, 54, 34, 12, 7, 4, 2], // third
        [93, 325, 146, 112, 51, 34, 11, 6, 1, 6], // first and third
        [84, 145, 174, 82, 48, 19, 10, 6, 1, 3], // second and third
        [71, 167, 117, 90, 78, 32, 20, 8, 0, 4], // bases loaded
    ],
    [
        [25141, 2851, 1133, 463, 178, 77, 36, 14, 2], // bases empty
        [8779, 1291, 1123, 472, 191, 68, 31, 16, 3], // first
        [2834, 1096, 421, 198, 88, 36, 18, 6, 2], // second
        [2364, 615, 409, 379, 159, 53, 23, 12, 6], // first and second
        [497, 680, 146, 72, 21, 9, 4, 4, 1], // third
        [617, 694, 211, 163, 87, 32, 9, 5, 1, 1], // first and third
        [423, 356, 364, 124, 64, 24, 10, 3, 2], // second and third
        [411, 354, 181, 115, 127, 50, 26, 7, 4], // bases loaded
    ],
    [
        [22361, 1138, 334, 104, 39, 13, 3, 1], // bases empty
        [10746, 715, 568, 180, 69, 18, 7, 2], // first
        [4837, 886, 305, 114, 45, 14, 5, 1], // second
        [3832, 510, 233, 237, 85, 19, 10, 2], // first and second
        [1783, 415, 111, 42, 10, 4, 2, 1], // third
        [1817, 365, 169, 111, 35, 12, 3, 3], // first and third
        [1298, 95, 253, 90, 28, 10, 5, 1], // second and third
        [1096, 168, 175, 92, 95, 21, 9, 3, 1], // bases loaded
    ],
];
