/* A multi-line field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
/* react-native-sortables leaves a transparent shadow on resting items, which blurs each of them on every repaint. */
[style*='drop-shadow(rgba(0, 0, 0, 0) '] {
  filter: none !important;
}
:where(:focus-visible) {
  outline: 2px solid var(--focus-color, Highlight);
  outline-offset: -2px;
}
/* A button may be filled with the focus colour, so its ring gets a second, contrasting line. */
button:focus-visible::after {
  content: '';
  position: absolute;
  inset: 2px;
  border: 2px solid Canvas;
  border-radius: inherit;
}
