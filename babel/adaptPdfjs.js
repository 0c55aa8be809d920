const PDFJS_FILE_PATTERN = /[\\/]node_modules[\\/]pdfjs-dist[\\/]/;

/**
 * Babel plugin that makes pdfjs-dist load under Metro, Hermes and Jest.
 * - `import(url)` and `import.meta` do not compile there. pdfjs uses them to load its worker, which
 *   the app imports itself, and Node's canvas, which text extraction does not need.
 * - The `structuredClone` polyfills throw on the options that pdfjs passes: `null`, or a transfer list.
 */
module.exports = function adaptPdfjs({ template, types }) {
  const pdfjsVisitor = {
    CallExpression(path) {
      const { callee, arguments: callArguments } = path.node;
      if (types.isImport(callee)) {
        path.replaceWith(
          template.expression.ast`Promise.reject(new Error('import() is disabled in pdfjs-dist'))`,
        );
      } else if (types.isIdentifier(callee, { name: 'structuredClone' }) && callArguments[1]) {
        callArguments.length = 1;
      }
    },
    IfStatement(path) {
      const loadsCanvas =
        path.parentPath.isProgram() && types.isIdentifier(path.node.test, { name: 'isNodeJS' });
      if (loadsCanvas) path.remove();
    },
    MetaProperty(path) {
      if (path.node.meta.name !== 'import') return;
      path.replaceWith(template.expression.ast`({ url: 'file:///' })`);
    },
  };
  return {
    name: 'adapt-pdfjs',
    visitor: {
      Program(path, { filename }) {
        if (PDFJS_FILE_PATTERN.test(filename ?? '')) path.traverse(pdfjsVisitor);
      },
    },
  };
};
