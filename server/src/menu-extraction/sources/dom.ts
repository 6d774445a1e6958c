import type { CheerioAPI } from 'cheerio';

type Node = ReturnType<ReturnType<CheerioAPI['root']>['contents']>[number];
export type Element = Extract<Node, { attribs: unknown }>;

export const isElement = (node: Node): node is Element => 'attribs' in node;
export const isText = (node: Node) => node.nodeType === 3;

export function getText(node: Node): string {
  if (isElement(node)) return node.children.map(getText).join('');
  return isText(node) && 'data' in node ? node.data : '';
}
