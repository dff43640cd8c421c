import { render, screen } from '@testing-library/react-native';

import { StarRow } from '../../src/components/StarRow';

it('gives screen readers the rating', () => {
  render(<StarRow rating={4} />);

  expect(screen.getByRole('img', { name: '4 out of 5 stars' })).toBeOnTheScreen();
});

it('is hidden from screen readers when it is decorative', () => {
  render(<StarRow rating={4} isDecorative />);

  expect(screen.queryByLabelText('4 out of 5 stars')).toBeNull();
});
