export const activists = {};
