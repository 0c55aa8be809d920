/** Importing the worker module registers it, so pdfjs runs it in the calling thread. */
declare module 'pdfjs-dist/legacy/build/pdf.worker.mjs';
