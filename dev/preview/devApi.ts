import axios from 'axios';

export const API_URL = `${location.origin}/api`;

/** Reaches the dev server also while the simulated device is offline. */
export const devApi = axios.create({ baseURL: API_URL });
