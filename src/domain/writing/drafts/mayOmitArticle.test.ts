import { mayOmitArticle } from './mayOmitArticle';

test.each([
  'mentored team of 5 engineers',
  'led migration of 12 services',
  'delivered £3m banking upgrade',
  'took orders at drive thru',
  'grew sales and won award',
  'was recognised with Five Star Award',
])('finds that "%s" may omit an article', (clause) => {
  expect(mayOmitArticle(clause)).toBe(true);
});

test.each([
  'led a team of 5',
  'managed project scheduling',
  'built 3 dashboards in Tableau',
  'helped plan the launch',
  'cut food waste by 18%',
  'provide care for 6 patients per shift',
  'replaced Kafka with SQS to cut costs',
])('finds that "%s" omits no article', (clause) => {
  expect(mayOmitArticle(clause)).toBe(false);
});
