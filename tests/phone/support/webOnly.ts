const classes = (node): string => node.props?.className ?? '';

/** What in a rendered tree works in a browser but not on a phone. */
export function webOnly(node): string[] {
  if (typeof node === 'string') return [`Text outside Text: "${node}"`];
  if (node.type === 'Text') return [];
  const children = node.children ?? [];
  const flexible = children.map(classes).filter((names) => /\b(grow|shrink|flex-1)\b/.test(names));
  // Yoga ignores the basis of a row's only flexible child if it both grows and shrinks, so the row never wraps.
  const stuck =
    classes(node).includes('flex-wrap') &&
    children.length > 1 &&
    flexible.length === 1 &&
    ['grow', 'shrink', 'basis-'].every((name) => flexible[0].includes(name));
  return [...(stuck ? [`Never wraps: "${flexible[0]}"`] : []), ...children.flatMap(webOnly)];
}
