export default {
    kinds: { stream: 'Live stream', highlight: 'Highlights', interview: 'Interviews' },
    video: 'Video',
    inBrowser: 'Opens in the browser',
    cannotPlay: "This video can't be played",
};
