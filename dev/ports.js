export const API_PORT = 4000;
export const EXPO_PORT = 8081;
