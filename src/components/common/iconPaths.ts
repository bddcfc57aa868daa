/** Outlines on a grid of 24, drawn with a round stroke. */
export const ICON_PATHS = {
    account: 'M12 12a4 4 0 1 0 0-8 4 4 0 0 0 0 8ZM4.5 20c1-3.3 3.9-5 7.5-5s6.5 1.7 7.5 5',
    alert: 'M12 4 2.5 20h19L12 4ZM12 10v4.5M12 17.3v.1',
    back: 'M20 12H4.5M11 5.5 4.5 12l6.5 6.5',
    ball: 'M12 21a9 9 0 1 0 0-18 9 9 0 0 0 0 18ZM6 5.4c3.6 3.6 3.6 9.6 0 13.2M18 5.4c-3.6 3.6-3.6 9.6 0 13.2',
    bell: 'M5 17.5h14l-1.5-2.5v-5a5.5 5.5 0 0 0-11 0v5L5 17.5ZM10.2 20.5h3.6',
    calendar: 'M6 5.5h12a2 2 0 0 1 2 2V18a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7.5a2 2 0 0 1 2-2ZM4 10.5h16M8.5 3.5v4M15.5 3.5v4',
    check: 'm5 12.5 4.5 4.5L19 7.5',
    chevronDown: 'm6 9.5 6 6 6-6',
    chevronLeft: 'm14.5 6-6 6 6 6',
    chevronRight: 'm9.5 6 6 6-6 6',
    chevronUp: 'm6 14.5 6-6 6 6',
    clock: 'M12 21a9 9 0 1 0 0-18 9 9 0 0 0 0 18ZM12 7v5.3l3.3 2',
    close: 'm6 6 12 12M18 6 6 18',
    menu: 'M4 6.5h16M4 12h16M4 17.5h16',
    message: 'M6 4.5h12a2 2 0 0 1 2 2v8a2 2 0 0 1-2 2H9L4 20.5v-14a2 2 0 0 1 2-2ZM8.5 9h7M8.5 12.3h4',
    star: 'm12 3.5 2.6 5.6 6.1.8-4.5 4.2 1.2 6.1-5.4-3-5.4 3 1.2-6.1-4.5-4.2 6.1-.8L12 3.5Z',
    play: 'M8 5.5v13l10.5-6.5L8 5.5Z',
    search: 'M10.5 17a6.5 6.5 0 1 0 0-13 6.5 6.5 0 0 0 0 13ZM15.3 15.3 20 20',
    skipBack: 'm12 6-6 6 6 6M18.5 6l-6 6 6 6',
    skipOn: 'm12 6 6 6-6 6M5.5 6l6 6-6 6',
    swap: 'M4 8h15l-4-4M20 16H5l4 4',
    tv: 'M5 7.5h14a2 2 0 0 1 2 2V18a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V9.5a2 2 0 0 1 2-2ZM8.5 3.5l3.5 4 3.5-4',
};

export type IconName = keyof typeof ICON_PATHS;
