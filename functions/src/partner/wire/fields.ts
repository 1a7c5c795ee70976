import * as z from 'zod';

export const identifierSchema = z.string().min(1).max(128);
export const textSchema = z.string().max(200);
export const currencySchema = z.string().length(3);
export const pageUrlSchema = z.url({ protocol: /^https?$/ }).max(2000);
export const returnUrlSchema = z.url({ protocol: /^(https?|aljihu)$/ }).max(2000);
