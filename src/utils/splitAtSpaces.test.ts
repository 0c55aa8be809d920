import { splitAtSpaces } from './splitAtSpaces';

test.each(['', ' ', 'one', ' one  two\nthree '])('splits %j as String.split does', (text) => {
  expect(splitAtSpaces(text)).toEqual(text.split(' '));
});
