import { create } from 'zustand';

const SAMPLE = '0123456789';
const FONT = { fontSize: '16px', fontFamily: 'sans-serif' };

/** A canvas draws text at the size asked for, whatever the browser's settings. */
function widthAsSet(): number | undefined {
  const canvas = document.createElement('canvas').getContext('2d');
  if (canvas) canvas.font = `${FONT.fontSize} ${FONT.fontFamily}`;
  return canvas?.measureText(SAMPLE).width;
}

/** A browser does not say that it enlarges text, so some hidden digits are measured. */
const useProbe = create<{ scale: number }>((set) => {
  const probe = document.createElement('div');
  probe.textContent = SAMPLE;
  Object.assign(probe.style, FONT, { position: 'fixed', top: '0', visibility: 'hidden' });
  document.body.append(probe);
  new ResizeObserver(() => {
    const ratio = probe.offsetWidth / (widthAsSet() ?? Infinity);
    set({ scale: Math.max(1, Math.round(ratio * 10) / 10) });
  }).observe(probe);
  return { scale: 1 };
});

export const useTextScale = (): number => useProbe(({ scale }) => scale);
