/** A phone has the app's code installed, so it starts offline with nothing more to do. */
export function prepareOfflineStart(): void {}
