export default {
    signedIn: 'Signed in anonymously',
    signedInDetail: "After signing out, you can't change the votes that you have cast.",
    signedOut: 'Not signed in',
    signedOutDetail: 'Sign in to vote for an MVP. It takes no name, address or password.',
    signIn: 'Sign in anonymously',
    signOut: 'Sign out',
    failed: "You couldn't be signed in. Try again.",
};
