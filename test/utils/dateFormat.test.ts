import { formatRelativeTime } from '../../src/utils/dateFormat';
import { getPastTimestamp, NOW } from '../fakes/feeds';

test.each([
  [-5, 'az önce'],
  [0.5, 'az önce'],
  [5, '5 dk önce'],
  [119, '1 sa önce'],
  [3 * 24 * 60, '3 gün önce'],
])('%d minutes ago reads "%s"', (minutesAgo, expectedText) => {
  expect(formatRelativeTime(getPastTimestamp(minutesAgo), NOW)).toBe(expectedText);
});
