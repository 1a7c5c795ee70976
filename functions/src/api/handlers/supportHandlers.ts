export const disputeHandlers = {};

export const supportHandlers = {};
