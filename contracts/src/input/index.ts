export * from './cleanPastedText';
export * from './containsCardNumber';
export * from './formatNaira';
export * from './formatPhoneNumber';
export * from './normalizeSearchText';
export * from './parseAccountNumber';
export * from './parseNairaAmount';
export * from './parsePhoneNumber';
export type * from './ParseResult';
