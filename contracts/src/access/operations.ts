export const accessOperations = {};
export const authOperations = {};
