/** The page's own server proxies the API here, so the browser needs no CORS. */
export const API_PATH = '/api';
export const PHONE_PATH = '/phone.html';
