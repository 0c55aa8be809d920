import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { TEMPLATES } from '@/data/templates';

import { readResumeFile } from './readResumeFile';
import { BrowserRenderer } from './rendering/BrowserRenderer';
import { findChromium } from './support/findChromium';

/** Writes `<template id>.pdf` for every template, each in its default style, and `templates.json`. */
async function renderTemplates([resumePath, outputDirectory]: string[]): Promise<void> {
  if (!resumePath || !outputDirectory) {
    throw new Error('Usage: npm run render:templates -- <resume file> <output directory>');
  }
  const { resume } = await readResumeFile(resumePath);
  mkdirSync(outputDirectory, { recursive: true });

  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const renderer = await BrowserRenderer.create(browser);
    for (const template of TEMPLATES) {
      const style = { ...template.defaultStyle, paper: resume.style.paper };
      const pdf = await renderer.renderPdf(resume, template, style);
      writeFileSync(path.join(outputDirectory, `${template.id}.pdf`), pdf);
    }
  } finally {
    await browser.close();
  }

  const catalog = TEMPLATES.map(({ id, family, name, singleColumn, atsSafe }) => ({
    id,
    family,
    name,
    singleColumn,
    atsSafe,
  }));
  writeFileSync(
    path.join(outputDirectory, 'templates.json'),
    `${JSON.stringify(catalog, null, 2)}\n`,
  );
}

renderTemplates(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
