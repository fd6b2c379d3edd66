import { copiesAmong, NO_BASE, type Copy, type Version } from '@/books/safety/copies';
import { vault } from '@/platform/files/vault';
import { endOfLog, lastReached } from './changeLog';

export async function listCopies(): Promise<Copy[]> {
  return copiesAmong(await vault.copies.list());
}

/** The latest version that anything outside the database knows of, and the latest that a copy or the log holds. */
export async function knownVersions(): Promise<{ known?: Version; held?: Version }> {
  const latest = (versions: (Version | undefined)[]): Version | undefined =>
    versions
      .filter((version) => version && version.base !== NO_BASE)
      .sort((a, b) => (b?.revision ?? 0) - (a?.revision ?? 0))[0];
  const [copies, logged, reached] = await Promise.all([listCopies(), endOfLog(), lastReached()]);
  const held = latest([copies[0], logged]);
  return { held, known: latest([held, reached]) };
}
