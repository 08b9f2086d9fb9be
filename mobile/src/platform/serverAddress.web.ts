/** The server that serves the web build also answers its calls. */
export const SERVER_ADDRESS: string = window.location.origin;
