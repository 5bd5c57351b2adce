export const API_PORT = 8080;
export const PHONE_METRO_PORT = 8081;
export const PREVIEW_PORT = 8082;
