export const authHandlers = {};

export const accessHandlers = {};
