export const playerApi = {};
