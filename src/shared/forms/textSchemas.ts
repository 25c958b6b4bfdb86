import { z } from 'zod';
import { collapseWhitespace } from '../domain';
import { i18n } from '../i18n';

/** The server's limit on names and other single-line text. */
export const MAXIMUM_NAME_LENGTH = 120;

export function createTextSchema(maximumLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maximumLength, i18n.t('form.tooLong', { count: maximumLength }));
}

/** Single-line text that may be empty. */
export function createShortTextSchema(): z.ZodString {
  return createTextSchema(MAXIMUM_NAME_LENGTH);
}

export function createNameSchema(requiredMessage: string): z.ZodString {
  return createShortTextSchema()
    .overwrite(collapseWhitespace)
    .min(1, requiredMessage);
}
