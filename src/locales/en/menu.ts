export default {
    title: 'Menu',
    favorite: 'Favorite Team',
    notifications: 'Notifications',
    feedback: 'Feedback',
    account: 'Account',
    noFavorite: 'None',
    pin: 'Pin at top',
    pinDetail: "Your team's game comes first on the Pro tab.",
};
