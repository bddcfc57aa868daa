export default {
    title: 'Menu',
    favorite: 'Favorite Team',
    notifications: 'Notifications',
    feedback: 'Feedback',
    account: 'Account',
    score: 'Score a game',
    scoreDetail: "Needs a scorer's code",
    noFavorite: 'None',
    pin: 'Pin at top',
    pinDetail: "Your team's game comes first on the Pro tab.",
};
