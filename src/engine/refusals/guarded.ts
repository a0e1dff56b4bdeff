import { ancestorsOf, comparable, pathText, type RawPath } from '../../model/path';
import type { Refusal } from '../../model/refusal';

type Code = Refusal['code'];

/**
 * Protected paths, looked up by an item's few ancestors however many of them there are.
 * An item's path is asked about in its `comparable` form.
 */
export class Guarded {
  private readonly themselves = new Map<string, Code>();
  private readonly withContents = new Map<string, Code>();
  private readonly holders = new Map<string, Refusal>();

  add(code: Code, reach: 'themselves' | 'withContents', paths: readonly RawPath[]): this {
    for (const raw of paths) {
      const path = comparable(raw);
      this[reach].set(path, code);
      for (const holder of ancestorsOf(path)) this.holders.set(holder, { code, path: pathText(raw) });
    }
    return this;
  }

  covering(path: string): Refusal | undefined {
    const folder = [path, ...ancestorsOf(path)].find((above) => this.withContents.has(above));
    const code = this.themselves.get(path) ?? this.withContents.get(folder ?? path);
    return code && { code };
  }

  heldBy(path: string): Refusal | undefined {
    return this.holders.get(path);
  }
}
