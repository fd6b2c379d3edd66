import { ValidationError } from '@/books/errors';

type Cause =
  | 'notABackup'
  | 'cutShort'
  | 'tooBig'
  | 'tooDeep'
  | 'newer'
  | 'missing'
  | 'badValue'
  | 'sameId'
  | 'noSuch'
  | 'inconsistent';

/** Why a file is not recognised. `where` names the key, record and field. */
export class BadFile extends ValidationError {
  constructor(cause: Cause, where = '') {
    super(`file.${cause}`, undefined, { where: where.slice(0, 120) });
  }
}
