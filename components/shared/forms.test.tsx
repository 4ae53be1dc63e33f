import { personNameSchema } from '@club-scoreboard/core';
import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';
import { z } from 'zod';

import { BehindDialogs } from '@/components/ui';
import { press, renderWithOverlay, type } from '@/test/render';

import { ConfirmDialog, FormDialog, FormField, Stepper } from '.';
import { initialsOf } from './Avatar';

function openForm(onSubmit) {
  const onClose = jest.fn();
  renderWithOverlay(
    <FormDialog
      open
      title="Guest"
      submitLabel="Save"
      schema={z.object({ name: personNameSchema })}
      defaultValues={{ name: '' }}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      {({ control }) => <FormField control={control} name="name" label="Name" />}
    </FormDialog>,
  );
  return onClose;
}

test('a form refuses bad input beside the field', async () => {
  const onSubmit = jest.fn();
  openForm(onSubmit);
  await press('Save');
  expect(screen.getByText('Enter the name')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test('a form submits the cleaned value once on a double tap, then closes', async () => {
  let answer;
  const onSubmit = jest.fn(() => new Promise((resolve) => (answer = resolve)));
  const onClose = openForm(onSubmit);
  await type('Name', '  Sam ');
  await press('Save');
  await press('Save');
  expect(onSubmit.mock.calls).toEqual([[{ name: 'Sam' }, { name: 'Sam' }]]);
  expect(onClose).not.toHaveBeenCalled();
  await act(async () => answer());
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a failed save is shown, and what was typed stays', async () => {
  const onClose = openForm(() => Promise.reject(new Error('No connection')));
  await type('Name', 'Sam');
  await press('Save');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Sam')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('a confirmation that fails stays open and can be tried again', async () => {
  const onConfirm = jest.fn().mockRejectedValueOnce(new Error('No connection'));
  const onClose = jest.fn();
  renderWithOverlay(
    <ConfirmDialog open title="Sure?" confirmLabel="Yes" onConfirm={onConfirm} onClose={onClose} />,
  );
  await press('Yes');
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
  await press('Yes');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a screen reader cannot reach the screen behind an open dialog', async () => {
  function Page() {
    const [open, setOpen] = useState(true);
    return (
      <BehindDialogs>
        <Text>The screen</Text>
        <ConfirmDialog
          open={open}
          title="Sure?"
          confirmLabel="Yes"
          onConfirm={() => {}}
          onClose={() => setOpen(false)}
        />
      </BehindDialogs>
    );
  }
  renderWithOverlay(<Page />);
  expect(screen.queryByText('The screen')).toBeNull();
  await press('Cancel');
  expect(screen.getByText('The screen')).toBeOnTheScreen();
});

test('a stepper takes a typed number as typed, and steps within its range', async () => {
  const seen = [];
  function Tables() {
    const [value, setValue] = useState(2);
    const change = (next) => {
      seen.push(next);
      setValue(next);
    };
    return <Stepper label="Tables" min={1} max={30} value={value} onChange={change} />;
  }
  render(<Tables />);
  await type('Tables', ' １２');
  await press('Increase Tables');
  await type('Tables', '1.5');
  await type('Tables', '99');
  await press('Decrease Tables');
  expect(seen).toEqual([12, 13, NaN, 99, 30]);
  expect(screen.getByRole('button', { name: 'Increase Tables' })).toBeDisabled();
});

test.each([
  ['asha devi menon', 'AD'],
  ['Sam (2)', 'S'],
  ['किरण', 'कि'],
  ['👩🏽‍🦱 Jo', '👩🏽‍🦱J'],
  ['…', '?'],
])('the initials of %s are %s', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
