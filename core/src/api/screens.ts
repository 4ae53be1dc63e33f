export const screenApi = {};
