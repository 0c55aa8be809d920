import { containsResultNumber } from './containsResultNumber';

test.each([
  'Cut costs by 18%',
  'Led 5 engineers',
  'Freed a third of the stockroom',
  'Led five engineers',
  'Doubled weekly sign-ups',
  'Cut the backlog in half',
  'Closed $1.2M in new business',
  'Saved £2019 a month',
  'Grew ARR 3x',
  'Served 2000 customers',
  'Served 2,021 customers',
  'Trained 40+ nurses',
  'Cared for 4-6 patients a shift',
  'Ran a 32-bed unit',
  'Reduced latency to 80ms',
  'Saved Finance 20 hours a week',
  'Ranked 2nd in the region',
  'Ranked in the top-10 of sellers',
  'Raised NPS 12 points',
  'Upgraded 300 laptops to Windows 11',
  'In 2021, hired 14 people',
  'Used Python 3 to parse 900 invoices',
  'Kept a 1:4 nurse-to-patient ratio',
  'Mentored interns. Hired 3',
])('finds the amount in "%s"', (text) => {
  expect(containsResultNumber(text)).toBe(true);
});

test.each([
  'Built dashboards',
  'Joined the platform team in 2021',
  'Planned the 2019–21 budget',
  'Launched the portal on 03/2021',
  'In 2000 sales moved online',
  'Moved backups to S3 and EC2',
  'Rolled out Windows 11 laptops',
  'Windows 11 rollout for the branch',
  'Upgraded Java 8 to 17',
  'Supported iOS 17 and Python 3.12',
  'Maintained services in Java 11+',
  'Prepared the ISO 9001 audit',
  'Administered Office 365',
  'Staffed the COVID-19 ward',
  'Modelled 3D parts for B2B clients',
  'Ran the 401(k) plan and filed the 10-K',
  'Gave tier 2 support 24/7',
  'Shipped v2.1 in Q3',
  'Applied Six Sigma and two-factor login',
  'Was one of the organisers',
  '',
])('finds no amount in "%s"', (text) => {
  expect(containsResultNumber(text)).toBe(false);
});
