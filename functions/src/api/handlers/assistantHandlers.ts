export const assistantHandlers = {};
