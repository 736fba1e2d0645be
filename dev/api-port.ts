/** The port on which `npm run dev` starts the server. */
export const API_PORT = 8000;
