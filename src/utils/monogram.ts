/** The first letters of a name's first and last words, for an avatar. */
export function monogramOf(name: string): string {
  const letters = name
    .split(/\s+/)
    .flatMap(word => /[\p{L}\p{N}]\p{M}*/u.exec(word)?.[0] ?? []);
  const [first = '', ...others] = letters;
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
