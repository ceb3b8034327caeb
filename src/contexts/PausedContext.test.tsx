import { render, screen } from '@testing-library/react-native';
import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { PausedContext } from './PausedContext';

const NameContext = createContext('');

function Name() {
  return <Text>{useContext(NameContext)}</Text>;
}

function Tree({ name, isPaused }: { name: string; isPaused: boolean }) {
  return (
    <NameContext value={name}>
      <PausedContext context={NameContext} isPaused={isPaused}>
        <Name />
      </PausedContext>
    </NameContext>
  );
}

it('keeps the last value while paused', () => {
  render(<Tree name="first" isPaused={false} />);

  screen.rerender(<Tree name="second" isPaused />);

  expect(screen.getByText('first')).toBeOnTheScreen();
});

it('passes the current value on when resumed', () => {
  render(<Tree name="first" isPaused />);
  screen.rerender(<Tree name="second" isPaused />);

  screen.rerender(<Tree name="second" isPaused={false} />);

  expect(screen.getByText('second')).toBeOnTheScreen();
});
