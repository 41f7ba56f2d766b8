// In development Metro serves the app, and the server runs beside it on its default port.
export const SERVER_URL: string = __DEV__ ? 'http://127.0.0.1:8080' : window.location.origin;
