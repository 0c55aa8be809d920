import { findDropStage } from './boardGeometry';

const FRAME = { x: 100, y: 200, width: 1000, height: 600 };

test.each([
  ['another column', 'columns', { x: 1050, y: 300 }, 'rejected'],
  ['the source column', 'columns', { x: 400, y: 300 }, null],
  ['the sidebar', 'columns', { x: 50, y: 300 }, null],
  ['the header', 'columns', { x: 1050, y: 100 }, null],
  ['the second target of the tray', 'pages', { x: 400, y: 760 }, 'interview'],
  ['the list above the tray', 'pages', { x: 400, y: 600 }, null],
] as const)('resolves a drop on %s', (_area, layout, pointer, expected) => {
  expect(findDropStage(pointer, FRAME, layout, 'applied')).toBe(expected);
});
