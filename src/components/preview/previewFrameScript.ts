import { DEFAULT_ZOOM_PERCENT, MAX_ZOOM_PERCENT, MIN_ZOOM_PERCENT } from './previewZoom';

export const PAGE_INSET = 16;

// The frame's code is source text, because Hermes discards the source of a function.

/** `#stage` has the scaled size of `#pages`, so replacing the pages keeps the scroll position. */
const ZOOM_SCRIPT = `
let zoomPercent = ${DEFAULT_ZOOM_PERCENT};
let scale = 1;

function updateScale() {
  if (!pages.offsetWidth) return;
  const fitScale = Math.min(1, (viewport.clientWidth - ${2 * PAGE_INSET}) / pages.offsetWidth);
  scale = fitScale * zoomPercent / 100;
  pages.style.transform = 'scale(' + scale + ')';
  stage.style.width = Math.floor(pages.offsetWidth * scale) + 'px';
  stage.style.height = Math.ceil(pages.offsetHeight * scale) + 'px';
}

function getPagePoint(x, y) {
  const bounds = pages.getBoundingClientRect();
  return { x: (x - bounds.left) / scale, y: (y - bounds.top) / scale };
}

// Sets the zoom and scrolls so that pagePoint is at x, y in the viewport.
function setZoom(percent, x, y, pagePoint = getPagePoint(x, y)) {
  zoomPercent = Math.min(${MAX_ZOOM_PERCENT}, Math.max(${MIN_ZOOM_PERCENT}, percent));
  updateScale();
  const bounds = pages.getBoundingClientRect();
  viewport.scrollBy(bounds.left + pagePoint.x * scale - x, bounds.top + pagePoint.y * scale - y);
  emitEvent({ type: 'zoomed', zoomPercent: Math.round(zoomPercent) });
}

function measurePinch(touches) {
  const [first, second] = touches;
  return {
    x: (first.clientX + second.clientX) / 2,
    y: (first.clientY + second.clientY) / 2,
    distance: Math.max(1, Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY)),
  };
}

let pinchStart = null;
viewport.addEventListener('touchstart', (event) => {
  if (event.touches.length !== 2) return;
  const { x, y, distance } = measurePinch(event.touches);
  pinchStart = { distance, zoomPercent, pagePoint: getPagePoint(x, y) };
}, { passive: true });
viewport.addEventListener('touchmove', (event) => {
  if (event.touches.length !== 2 || !pinchStart) return;
  if (event.cancelable) event.preventDefault();
  const { x, y, distance } = measurePinch(event.touches);
  setZoom(pinchStart.zoomPercent * distance / pinchStart.distance, x, y, pinchStart.pagePoint);
}, { passive: false });

// Browsers report a trackpad pinch as a wheel event with ctrlKey.
viewport.addEventListener('wheel', (event) => {
  if (!event.ctrlKey) return;
  event.preventDefault();
  const delta = Math.max(-20, Math.min(20, event.deltaY));
  setZoom(zoomPercent * Math.exp(-delta / 100), event.clientX, event.clientY);
}, { passive: false });

new ResizeObserver(updateScale).observe(viewport);
`;

const COMMAND_SCRIPT = `
const fontFamilies = new Set();
const highlightStyle = document.head.appendChild(document.createElement('style'));
let shownContent = null;
// The last command of the queue, while it is a render that has not started.
let queuedRender = null;

async function showContent(content) {
  const pageCount = await window.renderPages(content);
  pages.querySelectorAll('a').forEach((link) => link.removeAttribute('href'));
  shownContent = content;
  updateScale();
  return pageCount;
}

function revealBullet(bulletId) {
  const bulletTop = window.findBulletTop(bulletId);
  if (bulletTop === null) return;
  const offset = pages.getBoundingClientRect().top + bulletTop * scale;
  if (offset > 0 && offset < viewport.clientHeight - 48) return;
  viewport.scrollBy({
    top: offset - viewport.clientHeight / 2,
    behavior: matchMedia('(prefers-reduced-motion: reduce)').matches ? 'auto' : 'smooth',
  });
}

const commandHandlers = {
  async addFont({ family, css }) {
    if (fontFamilies.has(family)) return;
    fontFamilies.add(family);
    document.head.appendChild(document.createElement('style')).textContent = css;
    await Promise.all(Array.from(document.fonts, (fontFace) => fontFace.load()));
  },
  async render(command) {
    // Lets the messages that arrived during the previous layout replace command.content.
    await new Promise((resolve) => setTimeout(resolve));
    if (queuedRender === command) queuedRender = null;
    emitEvent({ type: 'rendered', pageCount: await showContent(command.content) });
  },
  async measure({ content }) {
    const pageCount = await window.renderPages(content);
    await showContent(shownContent);
    emitEvent({ type: 'measured', pageCount });
  },
  highlight({ bulletId }) {
    highlightStyle.textContent = bulletId
      ? '[data-bullet-id="' + CSS.escape(bulletId) + '"] { background: var(--highlight); }'
      : '';
    if (bulletId) revealBullet(bulletId);
  },
  zoom(command) {
    const y = viewport.scrollTop > 0 ? viewport.clientHeight / 2 : 0;
    setZoom(command.zoomPercent, viewport.clientWidth / 2, y);
  },
};

let commandQueue = Promise.resolve();
window.runPreviewCommand = (command) => {
  if (command.type === 'render' && queuedRender) {
    queuedRender.content = command.content;
    return;
  }
  queuedRender = command.type === 'render' ? command : null;
  commandQueue = commandQueue
    .then(() => commandHandlers[command.type](command))
    .catch(() => emitEvent({ type: 'failed' }));
};
`;

/** Runs each `PreviewCommand`. `bridgeScript` defines `emitEvent` and delivers the commands. */
export function createFrameScript(bridgeScript: string): string {
  return `(() => {
const [viewport, stage, pages] = ['viewport', 'stage', 'pages'].map((id) => document.getElementById(id));
${bridgeScript}${ZOOM_SCRIPT}${COMMAND_SCRIPT}})();`;
}
