export default {
    title: '{{away}} at {{home}}',
    tabs: { live: 'Live', box: 'Box Score', lineups: 'Lineups', data: 'Data', media: 'Media' },
    scoreboardHint: 'Shows the line score and the other games',
    otherGames: 'Other games',
    suspended: 'Play is suspended',
    startDelayed: 'Delayed',
    noVideos: 'No videos for this game.',
    delay: {
        title: 'Match my TV',
        explanation:
            'The app is ahead of any broadcast. Hold back scores, pitches and stats, here and in the list, until your screen has caught up.',
        none: 'No delay',
        seconds: '{{delay}} s',
        on: '{{delay}} s delay',
    },
    replay: {
        title: 'Replay',
        nothing: 'There are no pitches to replay.',
        previousBatter: 'Prev batter',
        previous: 'Prev',
        next: 'Next',
        nextBatter: 'Next batter',
        scrubber: 'Place in the game',
        progress: 'Pitch {{pitch}} of {{pitches}}',
        innings: 'Jump to an inning',
    },
};
