/** The web app is served by the API's own server. */
export const apiOrigin: string = window.location.origin;
