// Renders the app with React Native's own components, which refuse some trees
// that the browser preview accepts. e2e/ covers the behaviour in depth.
import {fireEvent, render, screen} from '@testing-library/react-native';

import {saveLot} from '@/database/lotRepository';
import {openDatabase} from '@/database/openDatabase';

import {App} from './App';
import {createTestServices} from './dev/testing/createTestServices';
import {createDataset, createPointRecord} from './dev/testing/generatePoints';
import {createTagaytayLot} from './dev/testing/lotFixtures';

jest.useFakeTimers();

const WAIT_OPTIONS = {timeout: 30_000};

async function createServicesWithLot() {
  const services = createTestServices(createDataset([createPointRecord()]));
  await saveLot(await openDatabase(services.sqlDatabase), createTagaytayLot());
  return services;
}

/** A phone throws on a string outside Text; the test renderer does not. */
function findStringsOutsideText() {
  return screen.root
    .findAll(
      element => typeof element.type === 'string' && element.type !== 'Text',
    )
    .flatMap(element =>
      element.children.filter(child => typeof child === 'string'),
    );
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, {name}, WAIT_OPTIONS));
}

async function findFirstText(text) {
  const [element] = await screen.findAllByText(text, {}, WAIT_OPTIONS);
  return element;
}

const OPEN_LOT = [
  ['button', 'Lots'],
  ['button', /^Tagaytay lot/],
];

test.each([
  {name: 'Map', steps: [], expectedText: 'Municipality'},
  {
    name: 'Filter sheet',
    steps: [['button', 'Province']],
    expectedText: 'Metro Manila',
  },
  {
    name: 'Point detail',
    steps: [
      ['button', 'Search'],
      ['button', /BLLM 1/],
    ],
    expectedText: '14°26′51.19161″ N',
  },
  {
    name: 'Converter',
    steps: [['button', 'Converter']],
    expectedText: 'PRS92 position',
  },
  {name: 'Lot editor', steps: OPEN_LOT, expectedText: /276\.51/},
  {
    name: 'Course keypad',
    steps: [...OPEN_LOT, ['button', 'Add course']],
    expectedText: 'Next course',
  },
  {
    name: 'Corners',
    steps: [...OPEN_LOT, ['radio', 'Corners']],
    expectedText: /497.089\.237/,
  },
  {
    name: 'Stake-out',
    steps: [...OPEN_LOT, ['radio', 'Corners'], ['button', 'Stake-out']],
    expectedText: /859\.91/,
  },
  {
    name: 'Check closure',
    steps: [...OPEN_LOT, ['button', /^Closes/]],
    expectedText: 'Check closure',
  },
  {
    name: 'Share',
    steps: [...OPEN_LOT, ['button', 'Share']],
    expectedText: 'Sketch plan (PDF)',
  },
  {
    name: 'Tie point',
    steps: [...OPEN_LOT, ['button', /BLLM 5/]],
    expectedText: 'Type coordinates',
  },
  {
    name: 'Paste title',
    steps: [...OPEN_LOT, ['button', 'Paste title']],
    expectedText: 'Review',
  },
  {
    name: 'Import points',
    steps: [
      ['button', 'Settings'],
      ['button', /^Import a CSV/],
    ],
    expectedText: /^Choose/,
  },
  {
    name: 'About',
    steps: [
      ['button', 'Settings'],
      ['button', /^About Sukat/],
    ],
    expectedText: 'No data is collected',
  },
])('$name renders', async ({steps, expectedText}) => {
  render(<App services={await createServicesWithLot()} />);

  for (const [role, name] of steps) {
    await pressControl(role, name);
  }

  expect(await findFirstText(expectedText)).toBeOnTheScreen();
  expect(findStringsOutsideText()).toEqual([]);
});

test('Retry after a failed database open shows the stored lots', async () => {
  const services = await createServicesWithLot();
  jest
    .spyOn(services.sqlDatabase, 'open')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App services={services} />);

  await pressControl('button', 'Retry');
  await pressControl('button', 'Lots');

  expect(await findFirstText('Tagaytay lot')).toBeOnTheScreen();
});

describe('accessibility actions', () => {
  async function performAction(buttonName, actionName) {
    const button = await screen.findByRole(
      'button',
      {name: buttonName},
      WAIT_OPTIONS,
    );
    fireEvent(button, 'accessibilityAction', {nativeEvent: {actionName}});
  }

  beforeEach(async () => {
    render(<App services={await createServicesWithLot()} />);
    await pressControl('button', 'Lots');
  });

  test('delete asks for confirmation', async () => {
    await performAction(/^Tagaytay lot/, 'delete');

    expect(await findFirstText(/^Delete .*\?$/)).toBeOnTheScreen();
  });

  test('Move down reorders a course', async () => {
    await pressControl('button', /^Tagaytay lot/);

    await performAction(/^Course 1–2: /, 'Move down');

    expect(
      screen.getByRole('button', {name: /^Course 2–3: .*107\.00/}),
    ).toBeOnTheScreen();
  });
});
