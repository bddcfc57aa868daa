export default {
    title: 'Find a player',
    field: 'Name or number',
    hint: 'Type a name in kanji, kana or Latin letters, a shirt number, or both.',
    none: 'No player matches',
    more: 'More players match. Type more of the name.',
    lastSeason: 'Last in {{season}}',
};
