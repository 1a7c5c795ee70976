export const paymentHandlers = {};
