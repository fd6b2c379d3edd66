import { render } from '@testing-library/react-native';
import { Circle, Path } from 'react-native-svg';
import { whileIdle } from '@/shell/whileIdle';
import { Icon } from '@/ui/pictures/Icon';
import { noteTap } from '@/ui/userIdle';

afterEach(() => jest.useRealTimers());

test("an icon's paths are one, and each still starts from the corner", () => {
  const icon = render(
    <Icon
      shape={[
        ['path', { d: 'M5 12h14' }],
        ['circle', { cx: 12, cy: 12, r: 10 }],
        ['path', { d: 'm12 5 7 7' }],
      ]}
    />,
  );
  expect(icon.UNSAFE_getAllByType(Path).map(({ props }) => props.d)).toEqual(['M0 0M5 12h14M0 0m12 5 7 7']);
  expect(icon.UNSAFE_getAllByType(Circle)).toHaveLength(1);
});

test('idle jobs wait after a tap, go on after one that fails, and can be stopped', async () => {
  jest.useFakeTimers();
  const ran = [];
  const stop = whileIdle([
    async () => Promise.reject(ran.push('fails')),
    async () => (ran.push('taps'), noteTap()),
    async () => (ran.push('stops'), stop()),
    async () => ran.push('never'),
  ]);
  await jest.advanceTimersByTimeAsync(4000);
  expect(ran).toEqual(['fails', 'taps']);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(ran).toEqual(['fails', 'taps', 'stops']);
});
