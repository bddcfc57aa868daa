/** A phone has the app's code already. */
export function keepForOffline(): void {}
