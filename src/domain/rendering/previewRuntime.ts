/** The space between two pages of the preview, in CSS pixels. */
export const PREVIEW_PAGE_GAP = 16;

export const PREVIEW_CSS = `.sheet+.sheet{margin-top:${PREVIEW_PAGE_GAP}px}`;

/**
 * Defines `renderPages({ css, body })` and `findBulletTop(id)` in a document that has `#pages`.
 *
 * The body flows into CSS columns of one page each, so the browser breaks it with the algorithm
 * that it prints with. Every `.sheet` holds a copy, shifted so that only its own column shows.
 * The script is a string because Hermes does not keep the source of functions.
 */
export const PREVIEW_SCRIPT = `(() => {
  const style = document.head.appendChild(document.createElement('style'));
  const getPages = () => document.getElementById('pages');

  function paginate({ css, body }) {
    if (style.textContent !== css) style.textContent = css;
    getPages().innerHTML = '<div class="sheet"><div class="flow">' + body + '</div></div>';
    const firstSheet = getPages().firstChild;
    const flow = firstSheet.firstChild;
    const pageCount = Math.max(1, Math.round(flow.scrollWidth / flow.offsetWidth));
    Object.assign(firstSheet.dataset, { pageNumber: 1, pageCount });
    for (let index = 1; index < pageCount; index++) {
      const sheet = firstSheet.cloneNode(true);
      sheet.firstChild.style.transform = 'translateX(' + -100 * index + '%)';
      sheet.dataset.pageNumber = index + 1;
      sheet.setAttribute('aria-hidden', 'true');
      sheet.querySelectorAll('a').forEach((link) => (link.tabIndex = -1));
      getPages().append(sheet);
    }
    return pageCount;
  }

  let latestParts;
  window.renderPages = async (parts) => {
    latestParts = parts;
    const pageCount = paginate(parts);
    if (document.fonts.status === 'loaded') return pageCount;
    await document.fonts.ready;
    return paginate(latestParts);
  };

  window.findBulletTop = (id) => {
    const sheet = getPages().firstChild;
    const bullet = sheet && sheet.querySelector('[data-bullet-id="' + CSS.escape(id) + '"]');
    if (!bullet) return null;
    const sheetBox = sheet.getBoundingClientRect();
    const bulletBox = bullet.getClientRects()[0];
    const pageIndex = Math.floor((bulletBox.left - sheetBox.left) / sheetBox.width);
    const top = ((bulletBox.top - sheetBox.top) * sheet.offsetWidth) / sheetBox.width;
    return pageIndex * (sheet.offsetHeight + ${PREVIEW_PAGE_GAP}) + top;
  };
})();`;
