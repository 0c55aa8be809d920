import { formatJobPreview } from './jobLabels';

describe('formatJobPreview', () => {
  test('prefers the notes and joins their lines', () => {
    expect(formatJobPreview({ notes: 'Ask Jo\n\nabout shifts', description: 'Nurse' })).toBe(
      'Ask Jo · about shifts',
    );
  });

  test('omits list markers', () => {
    expect(formatJobPreview({ notes: '', description: 'Skills\n- SQL\n• dbt' })).toBe(
      'Skills · SQL · dbt',
    );
  });

  test('cuts long text after a whole word', () => {
    const description =
      'Join our health team to turn clinical records, including referrals, into decisions.';
    expect(formatJobPreview({ notes: '', description })).toBe(
      'Join our health team to turn clinical records…',
    );
  });

  test('cuts text without spaces between code points', () => {
    expect(formatJobPreview({ notes: '𠮷'.repeat(100), description: '' })).toBe(
      `${'𠮷'.repeat(48)}…`,
    );
  });
});
