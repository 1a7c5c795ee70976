export const cardOperations = {};
