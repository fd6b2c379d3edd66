import { newId } from '@/books/records/id';
import { searchKey } from '@/books/search';

/** The things of a book by name, whatever its case and accents, with those that an import adds. */
export class NameIndex<Thing extends { id: string }, New extends { id: string }> {
  readonly added: New[] = [];
  private readonly known = new Map<string, Thing | New>();
  private readonly keys = new Map<string, string>();

  know(scope: string, names: readonly string[], thing: Thing): void {
    for (const name of names) if (!this.find(scope, name)) this.known.set(this.key(scope, name), thing);
  }

  find(scope: string, name: string): Thing | New | undefined {
    return this.known.get(this.key(scope, name));
  }

  idOf(scope: string, name: string, make: (id: string) => New): string {
    const found = this.find(scope, name);
    if (found) return found.id;
    const made = make(newId());
    this.added.push(made);
    this.known.set(this.key(scope, name), made);
    return made.id;
  }

  private key(scope: string, name: string): string {
    if (!this.keys.has(name)) this.keys.set(name, searchKey(name));
    return `${scope} ${this.keys.get(name)}`;
  }
}
