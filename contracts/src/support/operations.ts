export const disputeOperations = {};
export const supportOperations = {};
