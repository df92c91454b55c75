/** The server that serves the web app is also its API. */
export const serverOrigin = window.location.origin;
