export default {
    signedIn: 'Signed in anonymously',
    signedInDetail: 'You can vote for an MVP. Your votes stay with this device if you sign out and in again.',
    signedOut: 'Not signed in',
    signedOutDetail: 'Sign in to vote for an MVP. It takes no name, address or password.',
    signIn: 'Sign in anonymously',
    signOut: 'Sign out',
    failed: "You couldn't be signed in. Try again.",
};
