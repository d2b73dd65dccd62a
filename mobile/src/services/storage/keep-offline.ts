/** A phone has the app's files already. The web twin asks the browser to keep them. */
export function keepOffline(): void {}
