/** Sets up the page that holds the web app. A phone has none. */
export function prepareHost(): void {}
