import { z } from 'zod';
import * as field from './fields';

/** A small fact that belongs with the book, such as a dismissed tip or the columns chosen for a spreadsheet. */
export const memoSchema = z.object({ id: field.id, value: field.text(2000) });
