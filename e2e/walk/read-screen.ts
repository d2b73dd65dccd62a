export interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface Line extends Box {
  text: string;
}

export interface ShownText {
  text: string;
  lines: Line[];
  /** Cut short, with or without an ellipsis. */
  truncated: boolean;
  /** What it must stay within: the window, and each thing around it that has an edge or hides what crosses it. */
  frames: Box[];
  /** Texts of one layer scroll together, so they must not lie over one another. */
  layer: number;
}

/**
 * Runs in the page, so it can use nothing from outside itself. It reads the top sheet or dialog, or else the screen.
 * `scale` enlarges text as a phone's setting would, but for figures and initials, which size themselves there.
 */
export function readScreen(scale: number): { texts: ShownText[]; spoken: string[] } {
  const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const style = getComputedStyle;
  const nodes: Text[] = [];
  for (const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT); walker.nextNode();) {
    const node = walker.currentNode as Text;
    const isGlyph = /^[\s\p{Co}]*$/u.test(node.data);
    // A field draws its own text, and the node inside it has no place on the page.
    if (node.parentElement instanceof HTMLTextAreaElement) continue;
    if (!isGlyph && node.parentElement?.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
      nodes.push(node);
  }

  const enlarged = [...new Set(nodes.map((node) => node.parentElement as HTMLElement))]
    .filter((element) => !element.closest('[role=img], [aria-hidden=true]'))
    .filter(
      (element) =>
        style(element).fontVariantNumeric !== 'tabular-nums' ||
        style(element).whiteSpace !== 'nowrap' ||
        style(element).textOverflow === 'ellipsis',
    )
    .map((element) => {
      const [size, height] = [style(element).fontSize, style(element).lineHeight].map((px) => parseFloat(px) * scale);
      return { element, size, height, before: element.style.cssText };
    });
  for (const { element, size, height } of enlarged) {
    Object.assign(element.style, { fontSize: `${size}px`, lineHeight: `${height}px` });
  }

  function linesOf(node: Text): Line[] {
    const range = new Range();
    const lines = [] as Line[];
    for (let at = 0; at < node.length; at++) {
      range.setStart(node, at);
      range.setEnd(node, at + 1);
      const { left, right, top, bottom, height } = range.getBoundingClientRect();
      const letter = node.data.charAt(at);
      const line = lines.at(-1);
      if (line && /\s/.test(letter)) line.text += letter;
      else if (line && top < line.top + height / 2) Object.assign(line, { text: line.text + letter, right });
      // A line's box is taller than its ink.
      else lines.push({ text: letter, left, right, top: top + height / 5, bottom: bottom - height / 5 });
    }
    return lines;
  }

  const layers: Element[] = [];
  const texts = nodes.map((node): ShownText => {
    const own = node.parentElement as HTMLElement;
    const frames: Box[] = [];
    const open = { sideways: false, down: false };
    let layer: Element | undefined;
    for (let around: HTMLElement | null = own; around; around = around.parentElement) {
      const { overflowX, overflowY, borderLeftWidth, backgroundColor, position } = style(around);
      const scrolls = [overflowX, overflowY].map((overflow) => /auto|scroll/.test(overflow));
      open.sideways ||= Boolean(scrolls[0]);
      open.down ||= Boolean(scrolls[1]);
      if (scrolls.includes(true) || (position === 'absolute' && style(around).top !== '0px')) layer ??= around;
      const isFrame = overflowX !== 'visible' || borderLeftWidth !== '0px' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      const { left, right, top, bottom } = around.getBoundingClientRect();
      if (!isFrame || around === own) continue;
      frames.push({
        ...(open.sideways ? { left: -Infinity, right: Infinity } : { left, right }),
        ...(open.down ? { top: -Infinity, bottom: Infinity } : { top, bottom }),
      });
    }
    if (layer && !layers.includes(layer)) layers.push(layer);
    // A span inside a line is cut short with that line.
    const box = style(own).display === 'inline' ? (own.parentElement ?? own) : own;
    const overflows = box.scrollWidth > box.clientWidth || box.scrollHeight > box.clientHeight + 4;
    const truncated = overflows && style(box).overflowX !== 'visible';
    return { text: node.data, lines: linesOf(node), truncated, frames, layer: layer ? layers.indexOf(layer) : -1 };
  });
  for (const { element, before } of enlarged) element.style.cssText = before;

  const names = ['aria-label', 'aria-valuetext', 'placeholder'];
  const spoken = names.flatMap((name) => [...root.querySelectorAll(`[${name}]`)].map((one) => one.getAttribute(name)));
  return { texts, spoken: spoken.flatMap((text) => text ?? []) };
}
