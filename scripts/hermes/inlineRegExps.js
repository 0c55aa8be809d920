/**
 * Babel plugin that rewrites `new RegExp('…', 'u')` as a literal, so that the preset can lower its
 * `\p{…}` escapes. The app's engine implements them, and Hermes 0.12 does not.
 */
module.exports = function inlineRegExps({ types }) {
  function replaceWithLiteral(path) {
    const {
      callee,
      arguments: [pattern, flags],
    } = path.node;
    if (!types.isIdentifier(callee, { name: 'RegExp' })) return;
    if (
      !types.isStringLiteral(pattern) ||
      !types.isStringLiteral(flags) ||
      !flags.value.includes('u')
    )
      return;
    path.replaceWith(
      types.regExpLiteral(new RegExp(pattern.value, flags.value).source, flags.value),
    );
  }
  return {
    name: 'inline-regexps',
    visitor: { NewExpression: replaceWithLiteral, CallExpression: replaceWithLiteral },
  };
};
