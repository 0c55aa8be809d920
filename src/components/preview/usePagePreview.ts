import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import { getTemplate } from '@/data/templates';
import { buildResumeLayout, isBlankLayout } from '@/domain/rendering/buildResumeLayout';
import { renderResumeParts } from '@/domain/rendering/renderResumeHtml';
import { useServices } from '@/hooks/useStores';
import { loadFontCss } from '@/services/fonts/loadFontCss';
import type { Resume, ResumeContent, ResumeStyle } from '@/types/resume.types';

import type { PreviewConnection, PreviewEvent, PreviewFrameProps } from './previewFrame.types';
import { DEFAULT_ZOOM_PERCENT } from './previewZoom';

export type PreviewedResume = ResumeContent & Pick<Resume, 'templateId' | 'style'>;

export interface PagePreview {
  frameProps: PreviewFrameProps;
  /** Changes when the frame must be mounted again. */
  frameKey: number;
  hasFailed: boolean;
  /** True when the resume has no visible text. */
  isBlank: boolean;
  /** Null until the first page is on screen. */
  pageCount: number | null;
  zoomPercent: number;
  setZoom: (zoomPercent: number) => void;
  reloadFrame: () => void;
  /** The page count that the resume would have in `style`. Call it for one style at a time. */
  countPages: (style: ResumeStyle) => Promise<number>;
}

/** Keeps a `PreviewFrame` showing `resume`. Give a stable `resume`: each new object is rendered. */
export function usePagePreview(
  resume: PreviewedResume,
  highlightedBulletId?: string | null,
): PagePreview {
  const { fonts, print } = useServices();
  const [connection, setConnection] = useState<PreviewConnection>();
  const [sentFont, setSentFont] = useState<{ connection: PreviewConnection; family: string }>();
  const [pageCount, setPageCount] = useState<number | null>(null);
  const [zoomPercent, setZoomPercent] = useState(DEFAULT_ZOOM_PERCENT);
  const [hasFailed, setHasFailed] = useState(false);
  const [frameKey, setFrameKey] = useState(0);
  const measurement = useRef<{
    resolve: (pageCount: number) => void;
    reject: (error: Error) => void;
  }>(null);
  const layout = useMemo(() => buildResumeLayout(resume), [resume]);
  const template = getTemplate(resume.templateId);
  const { canPaintMargins } = print;
  const family = resume.style.font;
  // The previous page stays on screen until the frame has the font, so no fallback font shows.
  const readyConnection =
    sentFont?.family === family && sentFont.connection === connection ? connection : undefined;

  useEffect(() => {
    if (!connection) return;
    let isCurrent = true;
    loadFontCss(fonts, family).then(
      (css) => {
        if (!isCurrent) return;
        connection.sendCommand({ type: 'addFont', family, css });
        setSentFont({ connection, family });
      },
      () => isCurrent && setHasFailed(true),
    );
    return () => {
      isCurrent = false;
    };
  }, [connection, family, fonts]);

  useEffect(() => {
    readyConnection?.sendCommand({
      type: 'render',
      content: renderResumeParts(layout, template, resume.style, { canPaintMargins }),
    });
  }, [readyConnection, layout, template, resume.style, canPaintMargins]);

  useEffect(() => {
    readyConnection?.sendCommand({ type: 'highlight', bulletId: highlightedBulletId ?? null });
  }, [readyConnection, highlightedBulletId]);

  const onEvent = useCallback((event: PreviewEvent) => {
    switch (event.type) {
      case 'rendered':
        setHasFailed(false);
        return setPageCount(event.pageCount);
      case 'measured':
        return measurement.current?.resolve(event.pageCount);
      case 'zoomed':
        return setZoomPercent(event.zoomPercent);
      case 'failed':
        measurement.current?.reject(new Error('The preview frame failed during a measurement.'));
        return setHasFailed(true);
    }
  }, []);

  function onConnect(newConnection: PreviewConnection): void {
    measurement.current?.reject(new Error('The preview frame reloaded during a measurement.'));
    setConnection(newConnection);
    setZoomPercent(DEFAULT_ZOOM_PERCENT);
  }

  function reloadFrame(): void {
    setConnection(undefined);
    setPageCount(null);
    setHasFailed(false);
    setFrameKey(frameKey + 1);
  }

  function countPages(style: ResumeStyle): Promise<number> {
    return new Promise((resolve, reject) => {
      if (!readyConnection) throw new Error(`The preview frame has not loaded font "${family}".`);
      measurement.current = { resolve, reject };
      readyConnection.sendCommand({
        type: 'measure',
        content: renderResumeParts(layout, template, style, { canPaintMargins }),
      });
    });
  }

  return {
    frameProps: { onConnect, onEvent },
    frameKey,
    hasFailed,
    isBlank: isBlankLayout(layout),
    pageCount,
    zoomPercent,
    setZoom: (percent) => connection?.sendCommand({ type: 'zoom', zoomPercent: percent }),
    reloadFrame,
    countPages,
  };
}
