function plain(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

/** Every word of the search, in any order, case or accent: "alvarez jose" finds José Álvarez. */
export function matchesName(name: string, search: string): boolean {
  return plain(search)
    .split(/[\s,'’]+/)
    .every((word) => plain(name).includes(word));
}
