import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { DoubleTapGuard } from '../../src/components/layout/DoubleTapGuard';
import { advanceTime } from '../support/app/interactions';

it('covers its parent just after mounting', async () => {
  await render(<DoubleTapGuard />);

  await advanceTime(299);

  expect(screen.root).toHaveStyle(StyleSheet.absoluteFill);
});

it('uncovers its parent after 300 ms', async () => {
  await render(<DoubleTapGuard />);

  await advanceTime(300);

  expect(screen.container.children).toEqual([]);
});
