export const cardHandlers = {};
